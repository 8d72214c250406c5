import { memo, useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { Chapter } from '../../catalogue/schema';
import { PICTURE } from '../../jigsaw/grid';
import { BoardPreview } from '../../pieces/board-preview';
import { useHeadStart } from '../../pieces/use-head-start';
import { isFinished, type SavedBoard } from '../../progress/board';
import { usePictures } from '../../services/library';
import { useBoard, usePreferredBoard } from '../../state/player-context';
import { Envelope } from '../../ui/envelope';
import { playChapter } from '../../ui/routes';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/tokens';
import { useWhileFocused } from '../../ui/use-while-focused';
import { Wrapping } from './wrapping';

const LABEL_HEIGHT = 70;
const LEAST_LABEL_WIDTH = 300;
const ASPECT = PICTURE.width / PICTURE.height;

interface Props {
  readonly chapter: Chapter;
  readonly solved: boolean;
  readonly letterOpen: boolean;
}

interface ContentsProps extends Props {
  readonly saved: SavedBoard | undefined;
  readonly room: LayoutRectangle;
}

const Contents = memo(function Contents({ chapter, solved, letterOpen, saved, room }: ContentsProps) {
  const preferred = usePreferredBoard();
  // A board finished on an earlier day is not today's: Play begins a new one.
  const board = saved && (solved || !isFinished(saved)) ? saved : undefined;
  const { pieceCount, cutId } = board ?? preferred;
  const { placed = [], table = [] } = board ?? {};
  const files = usePictures(chapter.id);
  useHeadStart(solved ? null : files, { chapterId: chapter.id, pieceCount, cutId, placed, table });
  const [state, detail] = solved
    ? ['Solved', `Letter ${chapter.index} is open`]
    : placed.length > 0
      ? [
          `${Math.max(1, Math.floor((100 * placed.length) / pieceCount))}% done`,
          `${placed.length} of ${pieceCount} pieces`,
        ]
      : ['Not started', `${pieceCount} pieces`];

  const widest = room.width - 2 * SIZE.margin;
  const width = Math.floor(Math.min(widest, (room.height - LABEL_HEIGHT) * ASPECT));
  const labelWidth = Math.min(widest, Math.max(width, LEAST_LABEL_WIDTH));
  return (
    <View style={styles.contents}>
      <Wrapping width={room.width} height={(0.66 * width) / ASPECT + LABEL_HEIGHT} />
      <Pressable
        role="button"
        aria-label={`Today’s jigsaw. ${chapter.pictureDescription}`}
        onPress={() => playChapter(chapter.id)}
      >
        <BoardPreview {...{ pieceCount, cutId, placed, solved, width }} chapterId={chapter.id} />
      </Pressable>
      <View style={[styles.label, { width: labelWidth }]}>
        <Text testID="today-state" variant="row" maxFontSizeMultiplier={1.2}>
          {state}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
        <View style={styles.envelope}>
          <Envelope
            width={Math.min(230, labelWidth * 0.54, width * 0.62)}
            open={letterOpen}
            words={letterOpen ? chapter.title : 'No letter until\nthe picture is done.'}
          />
        </View>
      </View>
    </View>
  );
});

/** The day's picture and its letter, as large as the room that the screen leaves them. */
export function Parcel(props: Props) {
  const [room, setRoom] = useState<LayoutRectangle>();
  const saved = useWhileFocused(useBoard(props.chapter.id));
  return (
    <View style={styles.room} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}>
      {room && <Contents {...props} saved={saved} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', inset: 0, justifyContent: 'center' },
  contents: { alignItems: 'center' },
  label: { height: LABEL_HEIGHT, paddingTop: 8 },
  envelope: { position: 'absolute', right: -4, bottom: 8, pointerEvents: 'none', transform: [{ rotate: '-4deg' }] },
});
