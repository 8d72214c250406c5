import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useStorageTrouble } from '../state/player-context';
import { IconButton } from './button';
import { Text } from './text';
import { useTheme } from './theme';
import { SIZE } from './tokens';

const MESSAGES = {
  full: 'This device is out of storage. You can play on, but free some space so that your progress can be saved.',
  damaged: 'Part of your save could not be read and was set aside. Everything that could be recovered is here.',
};

/** Each screen of the stack has its own, since on a phone a modal covers whatever lies outside it. */
export function StorageNotice() {
  const trouble = useStorageTrouble();
  const focused = useIsFocused();
  const { dismissStorageTrouble } = useActions();
  const { ink, paper } = useTheme();
  const { top } = useSafeAreaInsets();
  if (!trouble || !focused) return null;
  return (
    <View role="alert" testID="storage-notice" style={[styles.notice, { top: top + 8, backgroundColor: ink }]}>
      <Text variant="secondary" colour="paper" style={styles.message}>
        {MESSAGES[trouble]}
      </Text>
      <IconButton icon="close" label="Dismiss" colour={paper} onPress={dismissStorageTrouble} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: SIZE.column,
    width: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZE.radius,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  message: { flex: 1 },
});
