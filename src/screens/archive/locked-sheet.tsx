import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../state/player-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface Props {
  readonly id: string;
  readonly index: number;
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function LockedSheet({ id, index, visible, onClose }: Props) {
  const { nextChapterId } = useToday();
  function seeStore() {
    onClose();
    router.navigate('/store');
  }
  return (
    <Sheet visible={visible} title={`Letter ${index} is locked`} onClose={onClose}>
      <View style={styles.body}>
        <Text>
          {id === nextChapterId
            ? 'It is the next to come, and it is free.'
            : 'It comes free in its turn, one letter a day.'}{' '}
          If you would rather not wait, the Store can open it now.
        </Text>
        <Button testID="archive-store" label="See the Store" icon="store" onPress={seeStore} />
        <Button kind="quiet" label="Wait for the post" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: 14 } });
