import { spots } from '../figure/cloths';
import { hatFrame } from '../figure/hats';
import { knot } from '../figure/model';
import { place, plus, towards, turned, type Frame } from '../figure/space';
import { onTrunk, type Fitting } from '../figure/trunk';
import { cos, sin, TAU, times } from '../medium/maths';
import { BRASS, knotsIn, made } from './belongings';

const pinned = (fitting: Fitting, around: number, level: number, ease: number): Frame => ({
  ...fitting.skeleton.trunk(level),
  origin: onTrunk(fitting, around, level, ease),
});

export function sling(fitting: Fitting): void {
  const { model, skeleton } = fitting;
  const { elbow, wrist } = skeleton.arms.right;
  const finish = { ...made('sling', spots('#cf3430', '#fbf0dc', 2.6)), layer: 'right-arm' as const };
  const along = (t: number, radius: number) => knot(plus(towards(elbow, wrist, t), [0, -0.4, 0]), radius);
  model.tube(finish, [along(-0.32, 0.5), along(-0.12, 3.9), along(0.35, 4.3), along(0.9, 3.4)]);
  for (const [around, t] of [
    [-0.3, 0.35],
    [0.3, 0.75],
  ] as const) {
    const strap = [
      along(t, 4.2),
      knot(onTrunk(fitting, around * 0.4, 74, 1.9), 2.6),
      knot(onTrunk(fitting, around, 82, 1.5), 1.4),
      knot(onTrunk(fitting, around * 2.2, 83.4, 1.2), 1.2),
      knot(onTrunk(fitting, 1, 83, 1.2), 1.1),
    ];
    model.tube(finish, strap, { flat: 0.35, front: skeleton.trunk(70).ahead });
  }
}

export function pencil({ model, skeleton: { head } }: Fitting): void {
  model.tube(
    made('pencil', '#d8542c'),
    knotsIn(head, [6, 2.4, -3.6, 0.45], [5.9, 1.2, -0.4, 0.45], [5.6, 0.2, 2.6, 0.45], [5.5, -0.2, 4, 0.05]),
  );
}

export function buttonhole(fitting: Fitting): void {
  const lapel = pinned(fitting, 0.24, 77, 1.8);
  fitting.model.ball(made('flower', '#f0587a', 'fur'), lapel, [0, 0, 0], [1.5, 1.5, 1]);
}

export function clockKey(fitting: Fitting): void {
  const { model } = fitting;
  const belt = pinned(fitting, fitting.seenFrom < 0 ? -0.16 : 0.16, 62, 1.2);
  const brass = made('key', '#e6b040', 'gloss');
  model.line([belt.origin, place(belt, [0, -4, 2.4])], 0.45, BRASS, { even: true });
  model.tube(
    brass,
    times(11, (_, t) => knot(place(belt, [2.2 * cos(t * TAU), -5.6 + 2 * sin(t * TAU), 3]), 0.5)),
  );
  model.rod(brass, place(belt, [0, -7.6, 3]), place(belt, [0, -15, 4.6]), 0.45);
  for (const y of [-12.6, -14.4]) model.rod(brass, place(belt, [0, y, 4.4]), place(belt, [2.6, y, 4.4]), 0.55);
}

export function stringBelt(fitting: Fitting): void {
  const string = made('string', '#e0c890');
  fitting.model.tube(
    string,
    times(17, (_, t) => knot(onTrunk(fitting, t * 2 - 1, 62.5, 1.5), 0.4)),
    { front: [0, 1, 0] },
  );
  for (const turn of [-1, 1])
    fitting.model.tube(
      string,
      knotsIn(pinned(fitting, 0.05, 62.5, 1.9), [0, 0, 0, 0.6], [turn * 1.4, -3, 1, 0.35], [turn, -8 + turn, 2, 0.3]),
    );
}

export function quill({ model, skeleton }: Fitting): void {
  const hat = hatFrame(skeleton.head, 9);
  model.tube(
    made('quill', '#fbf5e6', 'hair'),
    knotsIn(hat, [-5.6, 1, 3, 0.2], [-7, 6, 0.5, 1.3], [-8.4, 11, -3, 1.6], [-10, 14.5, -8, 0.1]),
    { flat: 0.6 },
  );
}

export function jabot(fitting: Fitting): void {
  times(4, (i) =>
    fitting.model.ball(
      made(`frill${i}`, '#fbf5e6'),
      pinned(fitting, 0, 81.5 - i * 2.6, 1.3),
      [0, 0, 0],
      [2.8 - i * 0.4, 2, 1.3],
    ),
  );
}

export function earring({ model, skeleton: { head }, seenFrom }: Fitting): void {
  const side = seenFrom < 0 ? -1 : 1;
  model.line(
    times(9, (_, t) => place(head, [side * (5.6 + 0.6 * sin(t * TAU)), -3 + cos(t * TAU), 0.3 - 0.8 * sin(t * TAU)])),
    0.5,
    '#f4c444',
    { even: true },
  );
}

export function veil({ model, skeleton, wind }: Fitting): void {
  const hat = hatFrame(skeleton.head, 5);
  model.surface(made('veil', '#4fa860'), (share, t) => {
    const reach = 6.4 + 4.6 * Math.min(1, t * 4) + t * sin(share * 11) * 0.8;
    const fall = Math.max(0, t - 0.25) * (27 - 9 * share * share);
    const gathered = share * (1.3 - 0.95 * sin(t * 2));
    return plus(place(hat, [sin(gathered) * reach, 1.2 - fall, -cos(gathered) * reach]), wind, fall * 0.6);
  });
}

/** Apple blossom, on whichever side of the hatband shows. */
export function blossom({ model, skeleton, seenFrom }: Fitting): void {
  const sprig = turned(hatFrame(skeleton.head, -6), seenFrom * 180);
  model.tube(made('twig', '#7a5030'), knotsIn(sprig, [0, 1, 7, 0.4], [2.4, 6, 7.6, 0.35], [6, 12, 7.4, 0.25]));
  for (const [x, y] of [
    [-1.4, 6.6],
    [6.4, 6],
    [3, 12.4],
  ] as const)
    model.ball(made('leaf', '#6cb04a'), sprig, [x, y, 7.6], [1.9, 1.1, 0.4]);
  for (const [x, y] of [
    [0.6, 3.8],
    [3.6, 7.8],
    [6.8, 11.6],
  ] as const) {
    times(5, (i) =>
      model.ball(
        made('petal', i % 2 ? '#ffd0d8' : '#fff2ee', 'skin'),
        sprig,
        [x + 1.35 * sin((i * TAU) / 5), y + 1.35 * cos((i * TAU) / 5), 8.4],
        [1, 1, 0.35],
      ),
    );
    model.ball(made('eye', '#e8708c', 'skin'), sprig, [x, y, 8.8], [0.55, 0.55, 0.3]);
  }
  model.clue = place(sprig, [3.6, 7.8, 8.4]);
}

/** An apple twig and a pruning knife, in the coat pocket that shows. */
export function leafyTwig(fitting: Fitting): void {
  const { model, seenFrom } = fitting;
  const pocket = turned(pinned(fitting, seenFrom < 0 ? -0.24 : 0.24, 47, 4.5), seenFrom * 180);
  model.box(made('pocket', '#55692c'), pocket, [0, -3, 0], [4.6, 3.6, 0.9]);
  model.tube(made('twig', '#6a4428'), knotsIn(pocket, [-1, 0, 0, 0.45], [-2, 6, 1, 0.4], [-4, 12, 2, 0.25]));
  times(5, (i) =>
    model.ball(
      made(`leaf${i}`, '#a4dc58'),
      turned(
        { ...pocket, origin: place(pocket, [-1.4 - i * 0.6, 3.5 + i * 2.1, 2]) },
        0,
        0,
        i === 4 ? -15 : i % 2 ? 45 : -65,
      ),
      [0, 2.6, 0],
      [1.4, 2.6, 0.3],
    ),
  );
  model.rod(made('handle', '#d8a868'), place(pocket, [2.4, 0, 0]), place(pocket, [3.2, 4.4, 1]), 0.8);
  model.tube(
    made('knife', '#dde4ec', 'gloss'),
    knotsIn(pocket, [3.2, 4.4, 1, 0.8], [3.6, 7.4, 1, 1], [5, 9.2, 1, 0.8], [7, 8.8, 1, 0.05]),
    { flat: 0.2, front: pocket.ahead },
  );
  model.clue = place(pocket, [0, 5, 1]);
}
