import { StyleSheet, View } from 'react-native';
import { useAccess } from '../../state/player-context';
import { Button } from '../../ui/button';
import { playChapter, readChapter } from '../../ui/routes';
import type { Today } from './notes';

/** In less room, "Read the letter" would drop below "Replay". */
const ROOM_FOR_BOTH = 300;

interface Props {
  readonly today: Today;
  readonly width: number;
}

export function Actions({ today: { daily, readAheadChapterId }, width }: Props) {
  const { chapterId, solved } = daily;
  const { opened } = useAccess()(chapterId);
  return (
    <View style={styles.actions}>
      <Button
        testID="today-play"
        {...(solved ? { label: 'Replay', icon: 'replay', kind: 'outline' } : { label: 'Play' })}
        style={solved ? styles.lesser : styles.main}
        onPress={() => playChapter(chapterId)}
      />
      <Button
        testID="today-read"
        label={solved && width >= ROOM_FOR_BOTH ? 'Read the letter' : 'Read'}
        icon={opened ? 'letterOpen' : 'lock'}
        kind={solved ? 'primary' : 'outline'}
        disabled={!opened}
        style={solved ? styles.main : styles.lesser}
        onPress={() => readChapter(chapterId)}
      />
      {readAheadChapterId && (
        <Button
          testID="today-read-ahead"
          label="Read ahead"
          icon="book"
          kind="outline"
          style={styles.wide}
          onPress={() => playChapter(readAheadChapterId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  main: { flexGrow: 6, paddingHorizontal: 8 },
  lesser: { flexGrow: 1, paddingHorizontal: 12 },
  wide: { width: '100%' },
});
