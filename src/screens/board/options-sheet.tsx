import { useSelector } from '@xstate/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CUT_STYLES } from '../../jigsaw/cut-styles';
import { CUT_IDS, PIECE_COUNTS } from '../../jigsaw/grid';
import { CountSample, CutSample } from '../../pieces/samples';
import { hasSameShape } from '../../progress/board';
import type { BoardShape } from '../../progress/history';
import type { BoardActor } from '../../state/board-machine';
import { useActions, useSettings } from '../../state/player-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Rule } from '../../ui/rule';
import { SwitchRow } from '../../ui/setting-rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useScheme, useTheme } from '../../ui/theme';
import { FIXED, SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BoardText } from './board-text';
import { TABLE_COLOURS, useTableColours } from './table-colours';

function Choices({ title, now, children }: { title: string; now: string; children: ReactNode }) {
  return (
    <>
      <View style={styles.heading}>
        <Text variant="capitals" colour="wax" level={3}>
          {title}
        </Text>
        <Text variant="secondary" colour="soft">
          {now}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {children}
      </View>
    </>
  );
}

interface Props {
  readonly actor: BoardActor;
  readonly current: BoardShape;
}

function ShapeChoices({ actor, current }: Props) {
  const { ink } = useTheme();
  const [pieceCount, setPieceCount] = useState(current.pieceCount);
  const [cutId, setCutId] = useState(current.cutId);
  return (
    <>
      <Choices title="How many pieces" now={`Now ${current.pieceCount}`}>
        {PIECE_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            testID={`count-${count}`}
            aria-label={`${count} pieces`}
            aria-checked={count === pieceCount}
            onPress={() => setPieceCount(count)}
            style={[styles.choice, styles.count, count === pieceCount && { backgroundColor: ink }]}
          >
            <CountSample pieceCount={count} chosen={count === pieceCount} />
            <BoardText variant="heading" colour={count === pieceCount ? 'paper' : 'ink'} maxFontSizeMultiplier={1.1}>
              {count}
            </BoardText>
          </Touchable>
        ))}
      </Choices>
      <Rule style={styles.rule} />
      <Choices title="Which cut" now={`Now Cut ${current.cutId}`}>
        {CUT_IDS.map((id) => (
          <Touchable
            key={id}
            role="radio"
            testID={`cut-${id}`}
            aria-checked={id === cutId}
            onPress={() => setCutId(id)}
            style={styles.choice}
          >
            <CutSample cutId={id} chosen={id === cutId} />
            <View style={styles.name}>
              {id === cutId && <Icon name="checked" size={20} filled />}
              <BoardText variant="row">{`Cut ${id}`}</BoardText>
            </View>
            <BoardText variant="secondary" colour="soft">
              {CUT_STYLES[id].name}
            </BoardText>
          </Touchable>
        ))}
      </Choices>
      <Rule style={styles.rule} />
      <Text style={styles.warning}>Board resets; story progress and streak stay.</Text>
      <Button
        testID="board-reset-confirm"
        kind={hasSameShape(current, { pieceCount, cutId }) ? 'outline' : 'primary'}
        label={`Restart with ${pieceCount} pieces, Cut ${cutId}`}
        onPress={() => actor.send({ type: 'reset', pieceCount, cutId })}
      />
      <Button kind="quiet" label="Keep this board" onPress={() => actor.send({ type: 'cancel' })} />
    </>
  );
}

function TableChoices() {
  const { changeSettings } = useActions();
  const { ghost, sound } = useSettings();
  const { line } = useTheme();
  const chosen = useTableColours().name;
  const scheme = useScheme();
  return (
    <>
      <Choices title="The table" now={chosen}>
        {TABLE_COLOURS.map(({ name, [scheme]: { table } }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === chosen}
            onPress={() => changeSettings({ tableColour: name })}
            style={[styles.choice, styles.swatch, { backgroundColor: table, borderColor: line }]}
          >
            {name === chosen && <Icon name="check" colour={FIXED.onTable} />}
          </Touchable>
        ))}
      </Choices>
      <SwitchRow label="Ghost picture" on={ghost} onChange={(on) => changeSettings({ ghost: on })} />
      <SwitchRow label="Snap sound" on={sound} onChange={(on) => changeSettings({ sound: on })} />
    </>
  );
}

export function OptionsSheet({ actor, current }: Props) {
  const visible = useSelector(actor, (state) => state.matches('resetting'));
  return (
    <Sheet visible={visible} title="Pieces and cut" onClose={() => actor.send({ type: 'cancel' })}>
      <ShapeChoices actor={actor} current={current} />
      <Rule style={styles.lastRule} />
      <TableChoices />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  choices: { flexDirection: 'row', gap: 8, marginVertical: 8 },
  choice: { flex: 1, alignItems: 'center', borderRadius: SIZE.radius },
  count: { paddingTop: 2, paddingBottom: 6 },
  swatch: { justifyContent: 'center', borderWidth: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 6 },
  rule: { marginTop: 4, marginBottom: 12 },
  lastRule: { marginBottom: 12 },
  warning: { marginBottom: 12, textAlign: 'center' },
});
