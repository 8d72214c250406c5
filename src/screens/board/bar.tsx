import { useSelector } from '@xstate/react';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../catalogue/lookup';
import type { Chapter } from '../../catalogue/schema';
import { isSingle } from '../../jigsaw/moves';
import { box } from '../../pieces/box';
import { HINTS_PER_DAY } from '../../progress/history';
import { usePictures } from '../../services/library';
import { useToday } from '../../state/player-context';
import { Button, IconButton } from '../../ui/button';
import { Grain } from '../../ui/grain';
import { Icon } from '../../ui/icon';
import { PictureViewer } from '../../ui/picture-viewer';
import { useFontScale } from '../../ui/theme';
import { FIXED, SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BoardText } from './board-text';
import { usePlay } from './play';
import { useTableColours } from './table-colours';
import { useLayout } from './use-layout';

const INK = FIXED.onTable;
const BACK = { testID: 'board-back', icon: 'back', label: 'Back', colour: INK, onPress: () => router.back() } as const;

function Progress({ large }: { readonly large: boolean }) {
  const [placed, total] = useLayout((board) => [board.placed.length, board.pieceCount] as const);
  return (
    <>
      <BoardText
        testID="board-progress"
        level={1}
        variant={large ? 'title' : 'row'}
        ink={INK}
        maxFontSizeMultiplier={1.1}
      >
        {`${placed} of ${total}`}
      </BoardText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * placed) / total}%` }]} />
      </View>
    </>
  );
}

function HintButton({ worded }: { readonly worded: boolean }) {
  const { actor, arrangement, hint } = usePlay();
  const { hintsLeft } = useToday();
  const resting = useSelector(actor, ({ context }) => context.hintResting);
  const spent = useSelector(actor, (state) => state.matches('solved')) || hintsLeft === 0;
  return (
    <Touchable
      testID="board-hint"
      aria-label={`Hint ${hintsLeft}/${HINTS_PER_DAY}. ${hintsLeft > 0 ? 'Places one piece' : 'More tomorrow'}`}
      disabled={spent || resting}
      onPress={hint}
      style={[styles.action, arrangement.roomy && styles.outlined, spent && styles.spent]}
    >
      <Icon name="hint" colour={INK} />
      <BoardText ink={INK}>{`${worded ? 'Hint ' : ''}${hintsLeft}/${HINTS_PER_DAY}`}</BoardText>
    </Touchable>
  );
}

function SweepButton() {
  const { actor, arrangement } = usePlay();
  if (!useLayout((board) => board.table.some(isSingle))) return null;
  return (
    <Touchable
      testID="board-sweep"
      aria-label="Sweep single pieces back to the tray"
      onPress={() => actor.send({ type: 'sweep' })}
      style={[styles.action, arrangement.roomy && styles.outlined]}
    >
      <Icon name="sweep" colour={INK} />
      {arrangement.wide && <BoardText ink={INK}>Sweep</BoardText>}
    </Touchable>
  );
}

function Lid({ chapter, worded }: { readonly chapter: Chapter; readonly worded: boolean }) {
  const { roomy } = usePlay().arrangement;
  const { picture, thumbnail } = usePictures(chapter.id);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable testID="board-lid" aria-label="Box lid" onPress={() => setOpen(true)} style={!roomy && styles.action}>
        <View style={[styles.lid, roomy ? styles.largeLid : styles.smallLid]}>
          <Image source={roomy ? picture : thumbnail} accessibilityLabel="" style={styles.lidPicture} />
        </View>
        {roomy ? (
          <View style={styles.caption}>
            <BoardText ink={INK}>Box lid</BoardText>
            <Icon name="expand" size={20} colour={INK} />
          </View>
        ) : (
          worded && <BoardText ink={INK}>Lid</BoardText>
        )}
      </Touchable>
      {open && <PictureViewer chapter={chapter} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Above the table on an upright screen, and beside it on a wide one. */
export const Bar = memo(function Bar({ place: { act, chapter } }: { readonly place: Place }) {
  const { wide, roomy, bar } = usePlay().arrangement;
  const { top, left } = useSafeAreaInsets();
  const worded = bar.width / useFontScale() >= (wide ? 112 : 388);
  const surface = {
    backgroundColor: useTableColours().table,
    paddingTop: top,
    paddingLeft: left + (roomy ? 24 : wide ? 12 : 0),
  };
  return (
    <View style={[box(bar), surface, wide ? styles.column : styles.row, roomy && styles.roomy]}>
      <Grain />
      {roomy ? (
        <Button kind="quiet" {...BACK} style={styles.wordedBack} />
      ) : (
        <IconButton {...BACK} style={wide && styles.back} />
      )}
      <View style={wide ? styles.progressBeside : styles.progressAbove}>
        {roomy && (
          <BoardText
            variant="capitals"
            ink={FIXED.progress}
            maxFontSizeMultiplier={1}
          >{`Act ${act.number} · Letter ${chapter.index}`}</BoardText>
        )}
        <Progress large={roomy} />
      </View>
      {wide ? <Lid chapter={chapter} worded={worded} /> : <SweepButton />}
      <HintButton worded={worded} />
      {wide ? <SweepButton /> : <Lid chapter={chapter} worded={worded} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  column: { alignItems: 'flex-start', gap: 4, paddingRight: 4 },
  roomy: { alignItems: 'stretch', gap: 8, paddingRight: 16, borderBottomRightRadius: SIZE.drawerRadius },
  back: { alignSelf: 'flex-start', marginLeft: -10 },
  wordedBack: { alignSelf: 'flex-start', marginLeft: -5 },
  progressAbove: { flex: 1, maxWidth: 110, marginRight: 'auto' },
  progressBeside: { alignSelf: 'stretch', marginBottom: 14 },
  track: { height: 3, marginTop: 3, borderRadius: 2, backgroundColor: `${INK}38` },
  done: { height: 3, borderRadius: 2, backgroundColor: FIXED.progress },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: 6 },
  outlined: { borderWidth: 1, borderColor: `${INK}88`, borderRadius: SIZE.radius },
  spent: { opacity: 0.5 },
  lid: { backgroundColor: FIXED.card, borderRadius: 2, boxShadow: '0 2px 3px rgba(16, 10, 4, 0.45)' },
  smallLid: { width: 27, padding: 1.5 },
  largeLid: { padding: 5 },
  lidPicture: { aspectRatio: 4 / 5 },
  caption: { height: SIZE.target, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
