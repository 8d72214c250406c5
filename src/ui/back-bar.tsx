import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { TABS } from './tab-bar';

interface Props {
  readonly testID: string;
  readonly onBack: () => void;
  readonly children?: ReactNode;
}

/** The top of a screen that lies over the tabs. Its button names the tab beneath. */
export function BackBar({ testID, onBack, children }: Props) {
  const tabs = useNavigation().getState()?.routes[0]?.state;
  const beneath = tabs?.routes[tabs.index ?? 0]?.name;
  const { label } = TABS.find(({ name }) => name === beneath) ?? TABS[0];
  return (
    <View style={styles.bar}>
      <Button kind="quiet" icon="back" label={label} aria-label={`Back to ${label}`} testID={testID} onPress={onBack} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 28,
    paddingTop: 4,
    paddingBottom: 10,
  },
});
