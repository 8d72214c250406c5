import type { SharedValue } from 'react-native-reanimated';
import { doubleTapped, toPicture, toScreen } from '../../jigsaw/camera';
import { around, centreOf, contains, distance, grown, nearestIn, type Point } from '../../jigsaw/geometry';
import { cellSize, slotOf } from '../../jigsaw/grid';
import { positionOf, SNAP_POINTS } from '../../jigsaw/moves';
import type { Puzzle } from '../../pieces/puzzle';
import { requiredContext } from '../../services/required-context';
import { type BoardActor, boardOf } from '../../state/board-machine';
import type { Arrangement } from './arrangement';
import type { Steering } from './use-camera';

const DOUBLE_TAP = { ms: 350, points: 32 };

interface Stage {
  readonly actor: BoardActor;
  readonly puzzle: Puzzle;
  readonly arrangement: Arrangement;
  readonly camera: Steering;
  /** Where on screen the centre of the piece in hand is. */
  readonly grip: SharedValue<Point>;
  /** The gesture that has a piece in hand, so that a second finger cannot take another. */
  readonly holder: SharedValue<string | null>;
}

/** Turns what happens on screen into the machine's events. */
export function createPlay(stage: Stage) {
  const { actor, arrangement, camera } = stage;
  const { grid } = stage.puzzle.cut;
  const context = () => actor.getSnapshot().context;
  let lastTap: { at: Point; time: number } | null = null;

  function whereIs(piece: number): Point {
    const position = positionOf(grid, boardOf(context()), piece);
    return position ? toScreen(camera.live.get(), position) : centreOf(arrangement.tray);
  }

  function dropAt(at: Point): void {
    actor.send({ type: 'drop', at, reach: SNAP_POINTS / camera.live.get().scale });
  }

  /** A second tap puts the piece down again. */
  function select(piece: number, from = whereIs(piece)): void {
    actor.send(context().selected?.piece === piece ? { type: 'cancel' } : { type: 'select', piece, from });
  }

  return {
    ...stage,
    select,
    lift: (piece: number, from: Point) => actor.send({ type: 'lift', piece, from }),
    hint: () => actor.send({ type: 'hint', chance: Math.random(), whereIs }),

    /** Lets go of whatever is held or selected, for when its gesture will never report an end. */
    putBack(): void {
      stage.holder.set(null);
      if (actor.getSnapshot().matches('playing')) actor.send({ type: 'cancel' });
    },

    /** `at` is null if the drag was cut off. */
    release(at: Point | null): void {
      if (!at) return actor.send({ type: 'cancel' });
      const { bar, tray, view } = arrangement;
      if (contains(tray, at) && context().carried.at(-1)?.pieces.length === 1) return actor.send({ type: 'stow' });
      const hidden = contains(tray, at) || contains(bar, at) || at.y < view.y;
      dropAt(toPicture(camera.live.get(), hidden ? nearestIn(grown(view, -4), at) : at));
    },

    tapTable(at: Point, piece: number | null, time: number): void {
      const { selected } = context();
      const point = toPicture(camera.live.get(), at);
      const slot = selected && slotOf(grid, selected.piece);
      const doubled = lastTap && time - lastTap.time < DOUBLE_TAP.ms && distance(at, lastTap.at) < DOUBLE_TAP.points;
      lastTap = null;
      if (slot && contains(around(slot, cellSize(grid)), point)) dropAt(slot);
      else if (piece !== null) select(piece);
      else if (selected) dropAt(point);
      else if (doubled) camera.glideTo(doubleTapped(camera.viewport, camera.live.get(), at));
      else lastTap = { at, time };
    },

    /** From a screen reader or a keyboard. A wrong slot keeps the piece in hand for another try. */
    trySlot(slot: number): void {
      if (context().selected?.piece === slot) dropAt(slotOf(grid, slot));
      else actor.send({ type: 'miss', slot });
    },
  };
}

export type Play = ReturnType<typeof createPlay>;

export const [PlayContext, usePlay] = requiredContext<Play>('PlayContext');
