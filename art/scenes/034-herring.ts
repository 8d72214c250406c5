import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inOilskins } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flock, flyingBird } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { net, rope } from '../motifs/rope';
import { ripples, swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { view } from '../places/view';
import { clinkerBoat } from '../props/clinker-boat';
import { spreadWing } from '../props/spread-wing';
import { trawler } from '../props/trawler';

const DAWN = ramp('#28348c #6c58b0 #d878a8 #fca8a0 #ffe0b0');
const SEA = ramp('#10185c #1c2c94 #2c58c0 #7c8cdc #f8b4c4 #fff4e8');
const PLUMAGE = ramp('#5858a8 #b0a8d8 #fce0e0 #fffcf4');
const FLANKS = ['#f8b8d0', '#b0ecd8', '#c8b8f4', '#d8e8f4'].map((sheen) =>
  ramp(['#101c60', '#20689c', sheen, '#fffcf4', '#e4e4f0', '#9090c8']),
);
const HERRING = shape('50 0!,40 -7,14 -11.5,-16 -9,-38 -3!,-38 3!,-14 10,16 12,40 7');
const TAIL = shape('-36 -3!,-54 -13!,-47 0!,-54 13!,-36 3!');
const SHORE = '-8 446,120 440,260 428,420 420,776 412';

const netSides = loft(
  '448 486,400 540,312 620,282 730,350 826,500 858',
  '650 506,674 560,716 640,716 750,640 836,500 858',
);
/** u runs down the bag and v round it. */
const bag: Surface = (u, v) => {
  const [x, y] = netSides(u, 0.5 - 0.5 * cos(v * PI));
  return [x, y + 30 * sin(v * PI) * (1 - u ** 3)];
};

function herring(b: Brush, x: number, y: number, length: number, angle: number, tone = 0) {
  const flank = b.pick(FLANKS);
  const flex = b.jitter(0.005);
  const bent = (outline: readonly Point[]) => outline.map(([u, v]): Point => [u, v + flex * (u - 36) * (u + 4)]);
  b.at(x, y, [length / 100, (cos(angle) < 0 ? -length : length) / 100], angle, () => {
    b.flat(bent(TAIL), b.lit('#5878b8', tone));
    b.flat(bent(shape('10 -10!,0 -19!,-9 -9!')), b.lit('#5878b8', tone));
    b.wash(bent(HERRING), (u, v) => b.lit(flank((v - flex * (u - 36) * (u + 4) + 12) / 24), tone), 1);
    for (const [u, v] of bent(b.scatter(oval(0, -2, 28, 5), 6, 4)))
      b.cut(arc(u, v, 2.4, 2.4, 2, 4.3), 0.9, '#fff', 0.75);
    b.key(bent(HERRING), b.hairline * 0.85);
    b.line('31 -8,27 0,31 8', 0.9, '#b04870');
    b.flick(26, 4, 2.8, 12, 3.4, '#8890c8');
    b.flat(oval(39, -1.5, 3.5), '#ffe8b0', 0.5);
    b.dot(39, -1.5, 1.9);
  });
}

function splash(b: Brush, x: number, y: number, height: number) {
  ripples(b, x, y, height * 0.9);
  b.shadow(oval(x, y, height * 0.4, height * 0.1), 0.6);
  times(height * 0.4, () => {
    const lean = b.jitter(1);
    const rise = height * b.random(0.5, 1.1) * (1 - 0.55 * lean * lean);
    const flight = (t: number): Point => [x + lean * height * (0.2 + 0.5 * t * t), y - rise * t * (2 - t)];
    b.cut(
      times(12, (_, t) => flight(t * 0.8)),
      b.random(1, 2 + height * 0.04),
      PLUMAGE(b.random(0.35, 1.2)),
      0.85,
    );
    times(4, () => b.dot(...flight(b.random(0.7, 1.5)), b.random(0.6, 2), '#fff8f0'));
  });
  surf(b, arc(x, y - 1, height * 0.32, height * 0.07, 0, PI), height * 0.06);
}

/** Bill to the right before it is turned. `sweep` runs from 0, wings spread, to 1, shut like an umbrella. */
function gannet(b: Brush, x: number, y: number, scale: number, angle: number, sweep: number) {
  b.at(x, y, scale, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [1, side], 0, () =>
        b.at(6, 5, [1.02, lerp(1.15, 0.8, sweep)], PI / 2 + sweep * 1.05, () => spreadWing(b, PLUMAGE, '#1c1838')),
      );
    const body = shape('64 -5!,52 -10,34 -9,8 -15,-28 -12,-52 -6,-84 0!,-52 6,-28 13,8 16,34 9,52 9,64 5!');
    b.coat(body, (u, _, tone) => mix(PLUMAGE(0.78 + tone * 0.4), '#f8bc58', step(22, 50, u) * 0.85), {
      flow: 0,
      length: 8,
      edge: b.hairline * 0.7,
    });
    b.flat('60 -6!,76 -4,94 1!,76 4.5,60 6!', '#c8dcec');
    b.line('52 3,70 1,92 1', 0.9);
    b.flat('52 -3!,62 -7!,62 6!,59 0!', '#1c1838');
    b.flat(oval(56.5, -2.6, 2.5), '#e8f8ff', 0.6);
    b.dot(56.8, -2.6, 1.1);
    for (const side of [-3, 3])
      b.cut(
        [
          [-38, side],
          [-60, side],
        ],
        4,
        '#282848',
      );
  });
}

export default scene(
  { colour: '#ffe0d0', shade: '#383c9c', ink: '#161440', from: -2.7 },
  {
    dawn(b) {
      sky(b, rect(-8, -8, 784, 390), DAWN);
      b.at(384, 180, 1, -0.16, () => {
        for (const [x, y] of b.scatter(rect(-420, -210, 840, 370), 250, 62))
          streak(b, x, y, b.random(190, 320), b.random(16, 30), DAWN(y > 30 ? 0.42 : 0.7 + y / 800), '#ffc8b0');
      });
      flock(b, rect(20, 200, 420, 90), { gap: 44, span: 13, colour: '#fff8f0' });
    },
    longSand(b) {
      b.solid('-8 380!,-8 300!,70 282,170 304,300 326,500 340,776 330!,776 380!', '#9468b0', { edge: 0 });
      turf(
        b,
        shape('-8 400!,-8 330!,110 326,260 336,420 346,776 350!,776 400!'),
        ramp('#305c68 #58906c #a8b870 #f8dc98'),
        { blade: [3, 6], flowers: ['#fff', '#f890b0'] },
      );
      b.paint(
        '-8 460!,-8 366!,90 370,200 362,262 356,290 340!,314 342!,330 362,480 370,776 372!,776 460!',
        (x, y) => mix('#fff4e0', '#f4b8b8', 0.35 + 0.5 * noise(x, y, 110, 14)),
        { edge: 0, vary: 0.05 },
      );
      for (const [x, y] of b.scatter(rect(-8, 360, 784, 14), 22, 12))
        if (x < 262 || x > 332) tuft(b, x, y, b.random(9, 16));
      b.shade(ribbon(SHORE, 26), 0.25, { flow: 0, colour: '#c05890' });
      for (const rut of ['296 342,276 366,238 392,222 432', '308 342,294 370,264 396,254 428'])
        b.fill(
          ribbon(rut, (t) => 2 + t * 3),
          '#8c587c',
        );
      times(11, (i, t) =>
        b.dot(...along(move(curve('300 348,285 368,251 394,238 428'), (i % 2) * 4 - 2, 0), t), 1 + t * 0.8, '#8c587c'),
      );
    },
    sea(b) {
      const water = [...curve(SHORE), ...points('776 968,-8 968')];
      swell(b, water, SEA, {
        size: 170,
        steep: 1.2,
        whitecaps: 0.2,
        tone: (x, y) => 0.24 * near(120, 520, 260, 170)(x, y),
      });
      b.fill(ribbon(move(curve(SHORE), 0, 7), 16), '#68d8d0', 0.7);
      surf(b, SHORE, 4);
    },
    shoal(b) {
      b.haze('#2848b0', 0.5, () => {
        for (const [x, y, size] of b.recede('-10 690,150 620,330 600,330 960,-10 970', [34, 76], [1.3, 0.5]))
          herring(b, x, y, size, 2.9 + 0.4 * noise(x, y, 140));
      });
    },
    trawler(b) {
      b.shadow(oval(130, 488, 112, 9), 0.5);
      trawler(b, 128, 482, 226, { casks: 2 });
      b.detail('trawler', rect(8, 338, 304, 154));
    },
    boat(b) {
      const crew = [
        [inOilskins(islander(9, 'man'), 'olive'), [690, 650], -52, 0.62, 'talk'],
        [CAST.lowrie, [574, 636], -58, 0.36, 'surprised'],
        [inOilskins(islander(4, 'man'), 'tan'), [398, 612], 52, 0, 'laugh'],
      ] as const;
      const grips: (readonly [Point, number])[] = [];
      clinkerBoat(
        b,
        view({ at: [740, 690], scale: 44, yaw: -14, pitch: 5, distance: 40 }),
        { length: 20, beam: 7, freeboard: 4.3, colour: '#147c78', trim: '#f06858' },
        {
          heel: 6,
          aboard: () => {
            for (const [person, at, facing, share, expression] of crew) {
              const grip: Point = [at[0] + Math.sign(facing) * 48, at[1] - 216];
              const { hand } = figure(b, person, {
                at,
                size: 345,
                pose: 'haul',
                facing,
                above: -4,
                rightHand: grip,
                leftHand: [grip[0] + Math.sign(facing) * 10, grip[1] + 12],
                expression,
                head: { turn: -facing * 0.42, nod: 18 },
                shadow: false,
              });
              grips.push([hand, share]);
            }
          },
        },
      );
      for (const [hand, share] of grips) {
        const gathered: Surface = (u, v) => between(hand, bag(0.02, share + u * 0.38), v);
        net(b, gathered, 5, 4, { colour: '#a04830', width: 1.8 });
        for (const u of [0, 1]) rope(b, [hand, gathered(u, 1)], 5, '#d8884c');
      }
      surf(b, '380 690,560 716,776 722', 6);
    },
    catch(b) {
      const outline = patch(bag, 0, 0, 1, 1, 40);
      foam(b, rect(180, 780, 596, 190), '300 800,400 860,520 872,700 820', { reach: 60 });
      b.shadow(move(outline, 22, 14), 0.6);
      b.fill(outline, '#242468');
      const { tone } = b.form(outline);
      for (const [x, y] of b.shuffle(b.scatter(patch(bag, 0.05, 0.14, 0.86, 0.72), 30, 17))) {
        const lie = lerp(1.7, 0.2 + (500 - x) / 240, step(480, 700, y)) + 0.9 * noise(x, y, 110) + b.jitter(0.2);
        herring(
          b,
          x,
          y,
          b.random(88, 112) * lerp(0.75, 1.05, step(460, 700, y)),
          lie + (b.chance(0.4) ? PI : 0),
          tone(x, y) * 0.35 - 0.03,
        );
      }
    },
    net(b) {
      const lit = near(450, 640, 250, 220);
      b.shade(patch(bag, 0, 0, 1, 1, 40), (x, y) => 0.75 * step(0.75, 0.2, lit(x, y)), { colour: '#5040a8', gap: 4 });
      for (const lay of [-1, 1])
        times(26, (i) => {
          const twine = times(60, (_, u): Point => [u, (i - (lay > 0 ? 13 : 0)) / 12 + lay * u * 1.1])
            .filter(([, v]) => v >= 0 && v <= 1)
            .map(([u, v]) => bag(u, v));
          if (twine.length < 5) return;
          b.line(twine, 2.5, '#582030');
          b.line(move(twine, -0.5, -0.5), 1, '#e88850');
        });
      for (const edge of [
        times(40, (_, u) => bag(u, 0)),
        times(40, (_, u) => bag(u, 1)),
        times(40, (_, v) => bag(0, v)),
      ])
        rope(b, edge, 6, '#d8884c');
      for (const v of [0, 1]) {
        const edge = times(40, (_, u) => bag(u, v));
        for (const t of [0.1, 0.22, 0.34, 0.46, 0.58])
          b.at(...along(edge, t), 1, heading(edge, t), () =>
            b.solid('-11 -9!,0 -11,11 -9!,11 9!,0 11,-11 9!', '#f89838'),
          );
      }
      surf(b, '290 790,360 838,500 860,640 840,720 780', 8);
    },
    spill(b) {
      const rent = shape('376 676!,420 650,476 660,512 700!,462 730,408 718');
      b.fill(rent, '#202060');
      b.clip(rent, () =>
        b.scatter(rent, 24, 18).forEach(([x, y]) => herring(b, x, y - 20, 100, 2 + b.jitter(0.5), -0.15)),
      );
      b.key(rent, 3.4, '#a04830');
      times(22, (_, t) => b.flick(...along(rent, t), b.random(TAU), 18, 2.6, '#f09858', b.jitter(1)));
      for (const [x, y, height] of [
        [300, 836, 50],
        [704, 840, 64],
        [470, 930, 50],
        [610, 930, 36],
      ] as const)
        splash(b, x, y, height);
      for (const [x, y, length, angle] of [
        [340, 560, 90, 3.7],
        [262, 660, 104, 2.6],
        [732, 700, 100, 0.9],
        [706, 918, 124, -0.4],
        [330, 918, 140, 3.3],
        [384, 708, 112, 2.7],
        [476, 736, 108, 1.35],
        [430, 730, 124, 2.05],
        [356, 770, 122, 2.35],
        [470, 806, 128, 1.75],
        [404, 822, 140, 1.95],
        [548, 872, 150, 0.55],
        [600, 650, 118, -0.6],
      ] as const) {
        b.at(x + 5, y + 8, 1, angle, () => b.shadow(oval(0, 0, length * 0.5, length * 0.15), 0.7));
        herring(b, x, y, length, angle, 0.08);
      }
    },
    gannets(b) {
      for (const [x, y, span] of [
        [350, 210, 60],
        [716, 246, 66],
        [40, 240, 50],
      ] as const)
        flyingBird(b, 'gannet', x, y, span, { pose: 'glide', rotation: b.jitter(0.5) });
      gannet(b, 620, 92, 0.95, 2.5, 0.15);
      gannet(b, 500, 268, 0.66, 1.75, 0.95);
      gannet(b, 400, 64, 0.55, 2, 0.5);
      gannet(b, 186, 168, 1.5, 1.25, 0.68);
      gannet(b, 62, 596, 0.72, 1.4, 1);
      splash(b, 72, 664, 54);
      gannet(b, 196, 540, 0.5, 1.75, 1);
      splash(b, 190, 584, 40);
    },
    gull(b) {
      ripples(b, 130, 890, 150);
      b.at(122, 880, 1.3, 0, () => {
        b.fill('42 -104!,66 -108!,62 -92,64 -76!,42 -82!', '#c84058');
        for (const angle of [2.55, 3.15, 3.75])
          b.at(58, -92, 0.72, angle, () =>
            b.at(-26, 0, 1, 0, () => {
              b.flat(TAIL, '#88b8e0');
              b.paint('24 -4!,0 -9,-38 -3!,-38 3!,0 9,24 4!', (_, v) => mix('#fffcf4', '#48a0b8', step(-3, 7, v)));
            }),
          );
        const body = shape(
          '-88 -42!,-50 -40,-6 -50,2 -76,6 -104,28 -116,48 -104,52 -84,58 -60,60 -26,40 4,-30 6,-62 -16',
        );
        b.coat(body, (_x, _y, tone) => PLUMAGE(0.72 + tone * 0.5));
        times(4, (i) => {
          b.flat(
            ribbon(
              [
                [-40, -26 - i * 3],
                [-72 - i * 6, -38 - i * 6],
              ],
              (t) => 11 - 8 * t * t,
            ),
            '#20203c',
          );
          b.dot(-68 - i * 6, -37 - i * 5.6, 1.8, '#fff');
        });
        const wing = shape('26 -34,8 -50,-26 -48,-62 -38!,-40 -16,0 -10');
        b.solid(wing, '#a0acd0');
        times(5, (row) =>
          times(5, (i) =>
            b.at(row * 13 - 38 + b.jitter(2), i * 6 - 42 + row * 0.6, 1, i * 0.1, () => {
              b.fill(oval(0, 0, 17 - row * 2, 4.4), PLUMAGE(0.2 + row * 0.05 - i * 0.025));
              b.cut(arc(0, 0, 17 - row * 2, 4.4, 1, 4.4), 1.4, '#fff4f0');
            }),
          ),
        );
        b.flat('44 -106!,62 -114,78 -116,82 -108!,66 -106,46 -93!', '#fcc030');
        b.flat('46 -92!,62 -80,76 -72!,62 -70,46 -80!', '#fcc030');
        b.dot(66, -74, 2.6, '#e03828');
        b.flat(oval(31, -101, 5.4), '#fff4b0');
        b.dot(32, -101, 2.2);
        b.line('23 -109,31 -108,39 -104', 1.6);
        for (const bulge of ['36 -76,47 -66,48 -52', '26 -68,35 -58,35 -48']) b.cut(bulge, 1.8, PLUMAGE(0.25));
        surf(b, '-60 0,-10 9,54 2', 5);
        b.detail('greedy-gull', rect(-92, -136, 214, 148));
      });
    },
    scales(b) {
      times(130, () =>
        b.dot(
          ...polar(500, 700, b.random(TAU), b.random(190, 280)),
          b.random(0.8, 2.4),
          b.pick(['#fff', '#ffd0dc', '#c0f0ec']),
        ),
      );
    },
  },
);
