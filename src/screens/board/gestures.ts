import { Gesture, PointerType, type TouchData } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragged, toPicture, toScreen } from '../../jigsaw/camera';
import { between, clamp, distance, minus, ORIGIN, plus, type Point } from '../../jigsaw/geometry';
import { cellSize, type Grid } from '../../jigsaw/grid';
import type { Group } from '../../jigsaw/layout';
import { pieceAt } from '../../jigsaw/moves';
import type { Play } from './play';

// Every handler here runs on a phone's UI thread. Each takes what it needs out of `play` first, since a worklet
// copies everything that it names to that thread.

/** In points. */
const SLOP = 6;
const FINGER_SLACK = 14;
const FINGER_CLEARANCE = 26;
const LONG_PRESS_MS = 220;

/** From a finger to the centre of the piece that rides above it. */
function rideOffset(grid: Grid, scale: number): Point {
  'worklet';
  return { x: 0, y: -Math.min(0.6 * cellSize(grid).height * scale, 60) - FINGER_CLEARANCE };
}

export interface TableTouch {
  readonly doing: 'nothing' | 'pressing' | 'carrying' | 'panning' | 'pinching';
  readonly fingers: readonly TouchData[];
  /** The piece under the first finger, its centre on screen, and where it is carried from the finger. */
  readonly pressed: { readonly piece: number; readonly from: Point; readonly offset: Point } | null;
}

export const NO_TOUCH: TableTouch = { doing: 'nothing', fingers: [], pressed: null };

/** Taps, drags, pans and pinches are told apart in one handler, so that no two of them can ever act together. */
export function tableGesture(play: Play, table: SharedValue<readonly Group[]>, touch: SharedValue<TableTouch>) {
  const { grip, holder, lift, release, tapTable } = play;
  const { live, viewport, settle } = play.camera;
  const { grid } = play.puzzle.cut;

  function letGo(dropped: boolean): void {
    'worklet';
    if (holder.get() !== 'table') return;
    holder.set(null);
    scheduleOnRN(release, dropped ? grip.get() : null);
  }

  return Gesture.Pan()
    .minDistance(SLOP)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      const fingers = [...touch.get().fingers, ...changedTouches];
      const [first, second] = fingers;
      if (second) {
        letGo(false);
        touch.set({ doing: 'pinching', fingers, pressed: null });
      } else if (first) {
        const camera = live.get();
        const found = pieceAt(grid, table.get(), toPicture(camera, first), FINGER_SLACK / camera.scale);
        const from = toScreen(camera, found?.centre ?? ORIGIN);
        const offset = pointerType === PointerType.MOUSE ? minus(from, first) : rideOffset(grid, camera.scale);
        touch.set({ doing: 'pressing', fingers, pressed: found && { piece: found.piece, from, offset } });
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      const { fingers: before, pressed } = touch.get();
      let { doing } = touch.get();
      const fingers = before.map((finger) => changedTouches.find(({ id }) => id === finger.id) ?? finger);
      const [was, otherWas = was] = before;
      const [now, otherNow = now] = fingers;
      if (!was || !otherWas || !now || !otherNow) return;
      if (doing === 'pressing') {
        if (distance(was, now) < SLOP) return;
        doing = pressed && holder.get() === null ? 'carrying' : 'panning';
        if (pressed && doing === 'carrying') {
          holder.set('table');
          scheduleOnRN(lift, pressed.piece, pressed.from);
        }
      }
      touch.set({ doing, fingers, pressed });
      if (pressed && doing === 'carrying') return grip.set(plus(now, pressed.offset));
      const zoom = Math.max(SLOP, distance(now, otherNow)) / Math.max(SLOP, distance(was, otherWas));
      live.set(dragged(viewport, live.get(), between(was, otherWas, 0.5), between(now, otherNow, 0.5), zoom));
    })
    .onTouchesUp(({ changedTouches }) => {
      const { doing, fingers, pressed } = touch.get();
      const [first] = fingers;
      if (doing === 'pressing' && first) scheduleOnRN(tapTable, first, pressed?.piece ?? null, Date.now());
      touch.set({ doing, pressed, fingers: fingers.filter(({ id }) => !changedTouches.some((up) => up.id === id)) });
    })
    .onFinalize(({ velocityX, velocityY, translationX, translationY }, completed) => {
      const { doing } = touch.get();
      touch.set(NO_TOUCH);
      letGo(completed);
      if (doing !== 'panning' && doing !== 'pinching') return;
      // The speed is fitted to the last few moves, and can point backwards for a finger that was stopping.
      const flung = doing === 'panning' && velocityX * translationX + velocityY * translationY > 0;
      scheduleOnRN(settle, flung ? { x: velocityX, y: velocityY } : ORIGIN);
    });
}

export type ScrollAxis = 'x' | 'y' | 'none';

/** A drag across the tray's scrolling lifts the piece, and in a grid so does holding it. `cell` names the view that it lies in. */
export function trayGesture(play: Play, cell: string, piece: number, scrolls: ScrollAxis) {
  const { grip, holder, lift, release } = play;
  const { live } = play.camera;
  const { trayCell } = play.arrangement;
  const { grid } = play.puzzle.cut;

  function follow(finger: { absoluteX: number; absoluteY: number; pointerType: PointerType }): void {
    'worklet';
    if (holder.get() !== cell) return;
    const offset = finger.pointerType === PointerType.MOUSE ? ORIGIN : rideOffset(grid, live.get().scale);
    grip.set(plus({ x: finger.absoluteX, y: finger.absoluteY }, offset));
  }

  const carrying = () =>
    Gesture.Pan()
      .maxPointers(1)
      .onStart((finger) => {
        if (holder.get() !== null) return;
        holder.set(cell);
        follow(finger);
        const corner = { x: finger.absoluteX - finger.x, y: finger.absoluteY - finger.y };
        scheduleOnRN(lift, piece, plus(corner, { x: trayCell.width / 2, y: trayCell.height / 2 }));
      })
      .onUpdate(follow)
      .onEnd((_, completed) => {
        if (holder.get() !== cell) return;
        holder.set(null);
        scheduleOnRN(release, completed ? grip.get() : null);
      });

  const gestures = {
    none: () => carrying().minDistance(SLOP),
    x: () => carrying().activeOffsetY([-SLOP, SLOP]),
    y: () => Gesture.Race(carrying().activeOffsetX([-SLOP, SLOP]), carrying().activateAfterLongPress(LONG_PRESS_MS)),
  };
  return { gesture: gestures[scrolls](), follow };
}

/** `raised` is how many points the drawer stands above shut, up to `travel`. */
export function drawerGesture(
  raised: SharedValue<number>,
  travel: number,
  onPull: () => void,
  onRest: (open: boolean) => void,
) {
  return Gesture.Pan()
    .enabled(travel > 0)
    .activeOffsetY([-10, 10])
    .onStart(() => scheduleOnRN(onPull))
    .onChange(({ changeY }) => raised.set(clamp(raised.get() - changeY, 0, travel)))
    .onEnd(({ translationY }) => scheduleOnRN(onRest, translationY < 0));
}
