import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/ui/text';
import { useTheme } from '../../src/ui/theme';
import { SIZE } from '../../src/ui/tokens';
import { Touchable } from '../../src/ui/touchable';

interface SectionProps {
  readonly title: string;
  readonly status?: string;
  readonly children: ReactNode;
}

export function Section({ title, status, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text variant="capitals" colour="wax" level={3}>
        {title}
      </Text>
      {status !== undefined && (
        <Text variant="secondary" colour="soft">
          {status}
        </Text>
      )}
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

interface KeyProps {
  readonly label: string;
  readonly testID?: string;
  /** Given for a key that is a switch or one of a set. */
  readonly on?: boolean;
  readonly onPress: () => void;
}

export function Key({ label, testID, on, onPress }: KeyProps) {
  const { ink, line } = useTheme();
  return (
    <Touchable
      testID={testID}
      {...(on !== undefined && { role: 'checkbox', 'aria-checked': on })}
      style={[styles.key, { borderColor: line }, on && { backgroundColor: ink }]}
      onPress={onPress}
    >
      <Text variant="control" colour={on ? 'paper' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingBottom: 18 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
  key: { justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderRadius: SIZE.radius },
});
