import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { cos, floor, hypot, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  heading,
  move,
  oval,
  plane,
  polar,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { standingGull } from '../motifs/birds';
import { leaf } from '../motifs/foliage';
import { crate } from '../motifs/gear';
import { flagstones } from '../motifs/masonry';
import { coil, rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { oilCask } from '../places/indoors/oil-cask';
import { crest } from '../places/indoors/station-things';
import { onDeck, steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { Skin, type Mould } from '../props/curved-skin';
import { spreadWing } from '../props/spread-wing';

const SKY = ramp('#1c54b0 #2c84d0 #4cb0dc #80d0dc #b8e4d0');
const CLOUD = ramp('#8898d0 #d8d4e8 #fff4e0 #fffdf4');
const SPAR = ramp('#582830 #a85c28 #e8a440 #ffe49c');
const GULL = ramp('#4c5890 #a0acd0 #e8e4e8 #fffcf0');
const HEN = ramp('#581c20 #a83c1c #e47c28 #fcc860');
const COBALT = '#2458c4';
const STAVES = 22;
const PEAK: Point = [418, 34];
const HOOK: Point = [424, 156];

const ALONGSIDE = view({ eye: [42, -42, 3.5], target: [-5, 0, 25], at: [96, 500], scale: 15.5, stretch: 1.35 });

const skyTone: Field = (x, y) => hypot(x - 150, y + 60) / 900;

function spar(b: Brush, from: Point, to: Point, [butt, tip]: Point, bands: readonly number[]) {
  const spine = segment(...from, ...to);
  const angle = heading(spine, 0.5);
  b.solid(
    ribbon(spine, (t) => lerp(butt, tip, t)),
    SPAR,
    { flow: angle, length: 60, vary: 0.22 },
  );
  for (const t of bands)
    b.at(...along(spine, t), lerp(butt, tip, t) / 20, angle, () =>
      b.solid('-3 -11!,3 -11!,5 0,3 11!,-3 11!,-1 0', METALS.iron),
    );
}

function pulley(b: Brush, [x, y]: Point, scale: number, angle = 0) {
  b.at(x, y, scale, angle, () => {
    b.solid(oval(0, 0, 14, 20), '#b85828');
    b.solid(rect(-3, -24, 6, 48), METALS.iron);
    b.solid(oval(0, 0, 5), METALS.brass);
  });
}

/** A gull from underneath, flying up the sheet before it is turned. */
function gullOverhead(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    for (const side of [-1, 1]) b.at(side * 6, 0, side, -side * 0.16, () => spreadWing(b, GULL, '#20243c'));
    times(7, (_, t) =>
      b.flat(
        ribbon([[0, 22], polar(0, 22, lerp(1.15, 2, t), 34)], (s) => 3 + s * 4),
        GULL(0.85),
        b.hairline * 0.5,
      ),
    );
    b.flat('-3 -38!,0 -54!,3 -38!', '#f8b830');
    b.solid('0 -42,8 -34,8 -20,13 0,8 26,0 34,-8 26,-13 0,-8 -20,-8 -34', (tone: number) => GULL(tone + 0.3));
    for (const side of [-1, 1]) {
      b.dot(side * 5.5, -34, 1.3);
      b.flat(
        ribbon(
          [
            [side * 4, 20],
            [side * 4, 38],
          ],
          (s) => 1.5 + 5 * s * s,
        ),
        '#f09078',
        b.hairline * 0.5,
      );
    }
  });
}

function hen(b: Brush) {
  for (const x of [-6, 12]) {
    b.line(
      [
        [x, -24],
        [x + 1, 0],
      ],
      5,
    );
    b.line(
      [
        [x, -24],
        [x + 1, 0],
      ],
      3.4,
      '#f8b840',
    );
    for (const toe of [0.3, 1.3, 2.7]) b.flick(x + 1, -2, toe, 14, 3.6, '#f8b840', 0.3);
  }
  times(7, (i, t) =>
    leaf(b, -26, -50, lerp(-2.9, -1.85, t), 44 + 10 * t, i % 2 ? HEN(0.4) : HEN(0.12), { width: 0.2, edge: 0.7 }),
  );
  const body = shape('-42 -62,-16 -62,8 -68,16 -94,30 -104,42 -94,42 -72,45 -48,28 -22,0 -16,-28 -30');
  const { tone } = b.solid(body, HEN);
  for (const [x, y] of b.scatter('-34 -54,10 -60,40 -60,26 -26,-4 -20', 7, 6))
    b.flick(x, y, 2.5, 7, 2.6, HEN(0.85 + tone(x, y) * 0.3), 0.5);
  times(3, (row) =>
    times(5, (i) =>
      leaf(b, row * 9 - 2, -56 + i * 4.6, 3.1 - i * 0.07, 32 - row * 6, HEN(0.2 + row * 0.2 + b.jitter(0.06)), {
        width: 0.2,
        edge: 0.5,
      }),
    ),
  );
  times(26, () => b.flick(b.random(17, 39), b.random(-90, -74), 1.85 + b.jitter(0.2), 20, 3, HEN(b.random(0.7, 1))));
  b.solid('20 -100!,16 -110,23 -108!,25 -118,31 -110!,37 -118,38 -107!,45 -109,40 -98!', '#e82c28');
  b.solid(oval(41, -82, 4.4, 7), '#e82c28');
  b.flat('40 -98!,54 -92!,41 -88!', '#fcd060');
  b.flat(oval(33, -95, 3.6), '#fff4d0');
  b.dot(33.8, -95, 1.9);
}

export default scene(
  { colour: '#ffe8b0', shade: '#34388c', ink: '#161838', from: -2.7 },
  {
    sky: (b) =>
      b.paint(SHEET, (x, y) => SKY(skyTone(x, y) + 0.06 * noise(x, y, 170)), {
        flow: rings(900, 1100),
        length: 40,
        vary: 0.07,
        edge: 0,
      }),
    mackerelSky(b) {
      const [behindGull, behindHen] = [near(160, 84, 120, 56), near(340, 200, 80, 64)];
      const fleece: Field = (x, y) => {
        const reach = hypot(x - 1000, y - 1250) + 44 * noise(x, y, 170) + 9 * noise(x, y, 36);
        return (
          0.55 * sin(130 * Math.log(reach)) +
          0.6 * noise(x + y * 0.5, y, 20, 26) +
          0.55 * noise(x + 90, y, 240, 170) -
          0.8 * (behindGull(x, y) + behindHen(x, y))
        );
      };
      const tint = (x: number, y: number) =>
        mix(CLOUD(0.66 + 0.6 * (fleece(x + 3, y + 4) - fleece(x, y))), '#ffd090', step(0.45, 1, skyTone(x, y)) * 0.6);
      b.wash(SHEET, (x, y) => fade(tint(x, y), 0.92 * step(-0.15, 0.35, fleece(x, y))), 1);
      b.carve(SHEET, {
        flow: rings(1000, 1250),
        gap: 3,
        length: 14,
        colour: tint,
        width: (x, y) => 0.7 * step(-0.2, 0.4, fleece(x, y)),
      });
    },
    steamer(b) {
      b.withLight({ shade: '#8878a8' }, () =>
        steamer(b, ALONGSIDE, {
          wind: -0.4,
          guests: [
            {
              at: onDeck(13, -9),
              draw: ({ x, y, scale }) =>
                figure(b, CAST.tibbet, {
                  at: [x, y],
                  size: 7.6 * scale,
                  pose: 'read',
                  facing: 20,
                  above: -12,
                  holdsInBoth: BELONGINGS.letter,
                  shadow: false,
                }),
            },
            {
              at: onDeck(26, -7),
              draw: ({ x, y, scale }) =>
                figure(b, islander(2, 'man'), {
                  at: [x, y],
                  size: 6.4 * scale,
                  pose: 'wave',
                  facing: -30,
                  above: -12,
                  head: { nod: -20 },
                  expression: 'talk',
                  shadow: false,
                }),
            },
          ],
        }),
      );
    },
    ventilator(b) {
      // Its red throat is otherwise lost against the funnel.
      b.solid(oval(108, 525, 19, 23), '#fcf0d8');
      b.solid(oval(109, 524, 14, 18), '#84202c', { from: 1.2 });
    },
    derrick(b) {
      for (const drop of [0, 9])
        rope(
          b,
          [
            [PEAK[0], PEAK[1] - drop],
            [560, 30 - drop],
          ],
          3.6,
        );
      b.solid(ribbon('570 27,604 24', 9), METALS.iron);
      pulley(b, [558, 26], 0.8, PI / 2);
      spar(b, [790, 690], [PEAK[0] - 16, PEAK[1] - 30], [26, 32], [0.03, 0.5, 0.9, 0.96]);
      rope(
        b,
        [
          [440, 60],
          [620, 300],
          [790, 560],
        ],
        3.6,
      );
      for (const x of [-9, 9])
        rope(
          b,
          [
            [PEAK[0] + x, 48],
            [HOOK[0] + x, 112],
          ],
          4.6,
        );
      pulley(b, [PEAK[0], 46], 1.15);
      pulley(b, [HOOK[0], 114], 1.1);
    },
    gulls(b) {
      gullOverhead(b, 160, 84, 1.08, 0.22);
      gullOverhead(b, 680, 170, 0.62, -0.7);
      gullOverhead(b, 206, 300, 0.36, 1);
    },
    cask(b) {
      const tilt = 0.04;
      const slung = view({ at: [0, 0], scale: 104, yaw: 44, pitch: -24, distance: 11 });
      const staves: Mould = (u, w) => {
        const radius = 1.02 + 0.24 * sin(PI * u);
        return [(u - 0.5) * 3, -radius * sin(w * TAU), -radius * cos(w * TAU)];
      };
      b.at(416, 378, 1, tilt, () => {
        const skin = new Skin(b, slung, staves);
        const hook = b.toLocal(HOOK[0], HOOK[1] + 8);
        for (const u of [0.17, 0.83]) rope(b, [hook, skin.point(u, 0.42)], 8);
        skin.paint(
          [24, STAVES * 3],
          (u, w) =>
            b.lit(
              mix(COBALT, '#3898f8', 0.2 + 0.3 * noise(u * 2, w * 40)),
              -0.08 - 0.3 * cos(w * TAU) + 0.16 * noise(floor(w * STAVES) * 3.7, 0),
            ),
          0.2,
        );
        times(STAVES, (i) => skin.line([0, i / STAVES], [1, i / STAVES], 1.5));
        for (const from of [0, 0.25, 0.68, 0.93]) {
          const hoop = new Skin(b, slung, (u, w) => staves(from + u * 0.07, w));
          hoop.paint([1, 70], (_, w) => METALS.iron(0.2 + 0.25 * sin(w * 16)));
          for (const edge of [0, 1]) hoop.line([edge, 0], [edge, 1], 1.6, edge ? '#a8b8d8' : b.ink);
          times(STAVES, (_, w) => hoop.shows(0.5, w) && b.dot(...hoop.point(0.5, w), 2, '#c8d0e0'));
        }
        for (const u of [0.17, 0.83]) for (const run of skin.runs([u, 0], [u, 1], 120)) rope(b, run, 8);
        b.fill(b.blob(...skin.point(0.5, 0.2), 17, 20), METALS.iron(0.1));
        b.solid(oval(...skin.point(0.5, 0.2), 11, 14), METALS.iron);
        const head = slung.face([1.5, 0, 0], [0, 1, 0]);
        b.paint(head.map(oval(0, 0, 1.02)), '#78b0f0', { edge: 2 });
        const boards = head.map(oval(0, 0, 0.9));
        b.clip(boards, () => {
          times(5, (i) =>
            wood(b, head.rect(i * 0.38 - 0.95, -1, 0.38, 2), b.lit(COBALT, b.jitter(0.1)), { angle: 1.45, knots: 0 }),
          );
          b.clipOut(move(boards, -9, 7), () => b.shadow(boards, 0.7));
        });
        b.key(boards);
        head.on(b, 0, 0, () => b.at(0, 0, 0.01, 0, () => crest(b, -3, 2, 132)));
      });
      metalRod(b, '424 132,424 144,435 154,429 170,413 166,411 156', 7, METALS.tin);
    },
    hen(b) {
      b.at(336, 274, -1.15, -0.1, () => {
        hen(b);
        b.solid(oval(-34, -17, 9, 11.5), '#fff0d8');
        times(26, () => b.flick(b.random(-56, -30), b.random(-10, -2), b.jitter(0.5), 22, 1.8, SPAR(b.random(0.5, 1))));
        b.detail('hen-on-cask', rect(-70, -120, 126, 132));
      });
    },
    pier(b) {
      flagstones(b, plane('-8 906,776 906,900 972,-130 972'), 14, 3, ramp('#583050 #a05c54 #e09c68 #fcdca0'));
      b.shade(rect(-8, 904, 440, 40), (_, y) => step(944, 920, y), { flow: 0 });
      crate(b, 690, 920, 130, 96, { colour: '#48907c' });
      crate(b, 716, 826, 96, 84);
      standingGull(b, 724, 736, -62);
    },
    ranks(b) {
      // With two still on deck and one aloft, these make sixteen.
      [6, 5, 2].forEach((count, tier) =>
        times(count, (i) => {
          const [x, y] = [34 + tier * 34 + i * 68, 894 - tier * 59];
          for (const [back, paint] of [
            [11, '#1c3888'],
            [7, b.ink],
            [4, COBALT],
          ] as const)
            b.solid(oval(x - back, y - back * 0.2, 36), paint);
          oilCask(b, x, y, 66, { racked: true, angle: b.jitter(1.1) });
        }),
      );
      coil(b, 90, 956, 52, { tilt: 0.25 });
      rope(b, '170 968,230 946,300 956,360 942,400 968', 7);
    },
    carter(b) {
      b.shadow(oval(600, 950, 220, 10), 0.6);
      presently(b, { at: [664, 948], size: 280, pose: 'stand', facing: -66, above: -8, cart: true });
      figure(b, CAST.jess, {
        at: [452, 954],
        size: 290,
        pose: 'look-out',
        facing: -24,
        above: -12,
        head: { nod: -14 },
        expression: 'smile',
        wind: -0.3,
      });
    },
  },
);
