import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { abs, cos, lerp, max, PI, sin, step, times } from '../medium/maths';
import { ribbed } from './cloths';
import { arm, leg } from './limbs';
import { dye, type Finish, type Skin } from './model';
import type { Coat, Person } from './person';
import { SIDES } from './skeleton';
import { apronStrings, hang, WAIST } from './skirts';
import { onTrunk, type Fitting } from './trunk';
import { scarf, shawl } from './wraps';

const SEAM = '#2b2238';

/** A garment right round the trunk, between two levels. */
function band(
  fitting: Fitting,
  finish: Finish,
  top: number,
  bottom: number,
  ease: (around: number, level: number) => number,
): Skin {
  const skin: Skin = (around, t) => onTrunk(fitting, around, lerp(top, bottom, t), ease(around, lerp(top, bottom, t)));
  return fitting.model.surface(finish, skin, {
    rows: 3 + Math.ceil(top - bottom),
    weave: (around, t) => [around * 26, lerp(top, bottom, t)],
  });
}

function button(fitting: Fitting, around: number, level: number, ease: number, colour: Colour, size: number): void {
  const at = [onTrunk(fitting, around, level, ease + 0.2)];
  fitting.model.line(at, size + 0.35, mix(colour, SEAM, 0.7));
  fitting.model.line(at, size, colour);
}

function top(fitting: Fitting): void {
  const { model, person, skeleton } = fitting;
  const { cloth, neck, collar, buttons, tie, braces } = person.top;
  const hangsLoose = neck === 'roll' && person.legs.kind === 'trousers' && !person.coat && !person.apron;
  const hem = hangsLoose ? 52 : person.legs.kind === 'skirt' ? WAIST - 1 : 58;
  const slack = person.coat ? 0 : 1;
  const body = band(
    fitting,
    { cloth, piece: 'top' },
    84,
    hem,
    (around, level) =>
      slack *
      ((hangsLoose ? 1.1 : 0.5) * step(9, 0, abs(level - hem - 3.5)) +
        0.2 * noise(sin(around * PI) * 2 + level / 7, cos(around * PI) * 2)),
  );
  for (const around of slack ? [-0.42, 0.42, -0.6, 0.6] : []) {
    const inward = around * (abs(around) < 0.5 ? 0.35 : 1.4);
    model.crease(body, [around, 0.45], [inward, 0.78 + around * 0.1], 0.34, 0.04);
    model.crease(body, [around * 1.05, 0.8], [inward, 0.94], 0.3, 0.02);
  }
  if (hangsLoose) band(fitting, { cloth: ribbed(collar ?? cloth), piece: 'welt' }, 53, 50, () => 0.8);
  const throat = skeleton.trunk(83);
  const wide = person.build.frame === 'woman' ? 2.75 : 3.3;
  model.lathe({ cloth: neck === 'roll' ? ribbed(collar ?? cloth) : (collar ?? cloth), piece: 'collar' }, throat, [
    [2.1, wide - 0.5, wide - 0.5, 0.3],
    [1.8, wide, wide, 0.3],
    [0.4, wide + 0.15, wide + 0.2, 0.2],
    [-1, wide + 0.5, wide + 0.5, 0],
  ]);
  if (neck === 'collar')
    for (const turn of [-1, 1])
      model.surface(
        { cloth: collar ?? cloth, piece: `collar${turn}` },
        (share, t) =>
          onTrunk(
            fitting,
            turn * lerp(0.02 + t * 0.09, 1, (share + 1) / 2),
            83.8 - t * lerp(4.6, 2, step(-1, 0, share)),
            0.55,
          ),
        { columns: 17, rows: 5 },
      );
  if (buttons) times(5, (_, t) => button(fitting, 0, lerp(79, WAIST + 2, t), 0.2, buttons, 0.7));
  if (tie)
    model.surface(
      { cloth: tie, piece: 'tie' },
      (share, t) => onTrunk(fitting, share * (0.06 - 0.025 * step(0.25, 0, abs(t - 0.2))), lerp(83, 70, t), 0.62),
      { columns: 5 },
    );
  if (braces)
    for (const around of [-0.18, 0.18, -0.86, 0.86])
      model.line(
        times(9, (_, t) =>
          onTrunk(fitting, lerp(around, Math.sign(around) * 0.5, step(0.7, 1.05, t)), lerp(58, 82.4, t ** 0.7), 0.6),
        ),
        1.3,
        braces,
        { even: true },
      );
}

function coat(fitting: Fitting, { cloth, cut, buttons = SEAM, doubleBreasted, oiled }: Coat): void {
  const { model, person } = fitting;
  const isWaistcoat = cut === 'waistcoat';
  const finish: Finish = { cloth, piece: 'coat', texture: oiled ? 'gloss' : 'cloth' };
  const isSkirted = cut === 'long' || (cut === 'jacket' && person.legs.kind === 'skirt');
  const hem = isSkirted ? WAIST - 2 : isWaistcoat ? 55 : 46;
  const notch = oiled ? 80 : doubleBreasted ? 74 : 70;
  const easeAt = (level: number) => 0.75 + (isSkirted ? 0.4 * step(68, 62, level) : 0.7 * step(58, 46, level));
  const gapeAt = (level: number) =>
    max(0, (level - notch) / (84 - notch)) ** 1.3 * 0.26 +
    (isSkirted || doubleBreasted ? 0 : max(0, 58 - level) * 0.012);
  for (const turn of [-1, 1]) {
    const aroundOf = (share: number, t: number) => turn * lerp(gapeAt(lerp(84, hem, t)), 1, (share + 1) / 2);
    const half = model.surface(
      finish,
      (share, t) => onTrunk(fitting, aroundOf(share, t), lerp(84, hem, t), easeAt(lerp(84, hem, t))),
      { columns: 19, rows: 31, weave: (share, t) => [aroundOf(share, t) * 26, 10 + (1 - t) * (84 - hem)] },
    );
    model.crease(half, [-0.1, 0.35], [-0.7, 0.62], 0.36, 0.04);
    model.crease(half, [0.15, 0.35], [0.55, 0.75], 0.36, 0.04);
    if (!isSkirted)
      model.line(
        times(4, (_, t) => onTrunk(fitting, turn * lerp(0.18, 0.36, t), hem + 7.5, easeAt(hem + 7.5))),
        0.6,
      );
    if (isWaistcoat) continue;
    const lapel: Skin = (share, t) => {
      const level = lerp(84, notch, t);
      return onTrunk(fitting, turn * (gapeAt(level) + ((share + 1) / 2) * 0.24 * (1 - t) ** 0.7), level, 1.2);
    };
    model.surface(
      { ...finish, cloth: (across, along) => mix(dye(cloth, across, along), SEAM, 0.14), piece: 'lapel' },
      lapel,
      { columns: 7, rows: 13 },
    );
    model.surface(
      { ...finish, piece: 'lapel' },
      (share, t) => onTrunk(fitting, turn * lerp(0.3, 1, (share + 1) / 2), lerp(85, 81.8, t), 1.15),
      { columns: 13, rows: 5 },
    );
  }
  if (isSkirted) {
    const skirts = hang(fitting, finish, { hem: cut === 'long' ? 0.66 : 0.06, ease: 0.95 });
    model.crease(skirts, [0.01, 0], [0.01, 1], 0.6);
    if (cut === 'long') for (const turn of [-1, 1]) model.crease(skirts, [turn * 0.18, 0.26], [turn * 0.38, 0.27], 0.7);
  }
  model.line(
    times(6, (_, t) =>
      onTrunk(
        fitting,
        doubleBreasted ? 0.15 * step(0, 0.3, t) : 0.025,
        lerp(notch, hem, t),
        easeAt(lerp(notch, hem, t)),
      ),
    ),
    0.4,
  );
  for (const around of doubleBreasted ? [-0.11, 0.11] : [-0.01])
    times(4, (_, t) => button(fitting, around, lerp(notch - 1.5, 58, t), 1, buttons, isWaistcoat ? 0.75 : 1.1));
}

function apron(fitting: Fitting, { cloth, bib }: NonNullable<Person['apron']>): void {
  const { model, person } = fitting;
  const finish: Finish = { cloth, piece: 'apron' };
  const ease = person.coat ? 1.6 : 0.8;
  const { kind, hem = 0.88 } = person.legs;
  hang(fitting, finish, { hem: kind === 'skirt' ? hem - 0.16 : 0.56, ease, spread: 0.34 });
  band(fitting, { ...finish, piece: 'strings' }, WAIST + 1, WAIST - 0.8, () => ease + 0.45);
  if (!person.shawl) apronStrings(fitting, { ...finish, piece: 'strings' }, ease);
  if (!bib) return;
  model.surface(finish, (share, t) => onTrunk(fitting, share * lerp(0.18, 0.25, t), lerp(75.5, WAIST, t), ease), {
    columns: 11,
    rows: 11,
  });
  for (const around of [-0.16, 0.16, -0.86, 0.86]) {
    const from = abs(around) < 0.5 ? 75 : WAIST;
    const strap: Skin = (share, t) => {
      const [level, ridge] = [lerp(from, 82 + share * 0.5, t), 82 + share * 0.5];
      const inner = around - Math.sign(around * cos(around * PI)) * share * 0.03;
      return onTrunk(
        fitting,
        lerp(inner, Math.sign(around) * 0.5, max(0, (level - 75) / (ridge - 75)) ** 4),
        level,
        ease,
      );
    };
    model.surface(finish, strap, { columns: 3, rows: 25 });
  }
}

/** Everything from the neck down. */
export function dress(fitting: Fitting): void {
  const { person, skeleton } = fitting;
  const { kind, cloth, hem = 0.88 } = person.legs;
  top(fitting);
  if (kind === 'skirt') {
    hang(fitting, { cloth, piece: 'skirt' }, { hem });
    band(fitting, { cloth: mix(dye(cloth, 0, 40), SEAM, 0.3), piece: 'belt' }, WAIST + 1, WAIST - 0.8, () => 0.65);
  } else
    band(
      fitting,
      { cloth, piece: 'trousers' },
      59.5,
      45.5,
      (_, level) => 0.35 * step(52, 58, level) - 4.5 * step(51, 44, level),
    );
  for (const side of SIDES) {
    leg(fitting, skeleton.legs[side]);
    arm(fitting, skeleton.arms[side]);
  }
  if (person.coat) coat(fitting, person.coat);
  if (person.apron) apron(fitting, person.apron);
  if (person.shawl) shawl(fitting, person.shawl);
  if (person.scarf) scarf(fitting, person.scarf);
}
