import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { fromEdge, near, rays, rings } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  curve,
  distance,
  grow,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { cloth, patterned } from '../motifs/cloth';
import { jug } from '../motifs/crockery';
import { creel } from '../motifs/gear';
import { candle, halo, lantern } from '../motifs/lamps';
import { stonework } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { woolBall, woolHank, woolStrand } from '../props/wool-ball';
import { calico, type PrintName } from '../props/wreck-prints';
import type { Brush } from '../medium/brush';

const LAMP: Point = [490, 330];
const WOOL = '#2c6cdc';
const GOLD = ramp('#b04820 #f08c28 #fcc848 #fff4c0');
const WET_STONE = ramp('#1c1c4c #3c3880 #74549c #c8785c #f8b440 #fff0b0');
const LIMEWASH = ramp('#242868 #4c4c9c #8870ac #e8a07c #fcd890');
const DOORWAY = poly('410 268,566 254,570 560,406 560');
const FRONT_WALL = poly('268 228,776 140,776 660,256 640');
const SPILL = fromEdge(poly('404 556,572 556,600 720,600 990,130 990,310 720'));

/** How much of the door's light reaches a spot of the street, from 0 to 1. */
const spilt = (x: number, y: number) =>
  step(46, -40, SPILL(x, y) + 16 * noise(x, y, 60, 7)) * lerp(1, 0.8, step(600, 960, y));

function litWindow(b: Brush, pane: Surface, print: PrintName, within: () => unknown) {
  const opening = patch(pane);
  b.glow(...pane(0.5, 0.5), 130, '#f07830', 0.55);
  b.paint(patch(pane, -0.07, -0.06, 1.14, 1.12), '#282c68');
  b.paint(opening, GOLD(0.7), { flow: 1.5 });
  b.clip(opening, () => {
    within();
    for (const [edge, way] of points('0 1,1 -1'))
      cloth(b, (u, v) => pane(edge + way * u * lerp(0.42, 0.14, step(0, 0.62, v)), v), calico(print, 34), {
        folds: 3,
        depth: 0.4,
      });
  });
  b.paint(patch(pane, -0.12, 1.02, 1.24, 0.08), '#e0a888');
}

function cobble(b: Brush, corners: Shape, [x, y]: Point) {
  const tone = 0.22 + 0.54 * spilt(x, y) + b.jitter(0.1);
  const stone = shape(
    grow(corners, 0.9)
      .flatMap((corner, i, all) => [0.2, 0.8].map((t) => between(corner, nth(all, i + 1), t).join(' ')))
      .join(),
  );
  const chill = tone < 0.4 ? b.random(0.35) : 0;
  const size = lerp(16, 46, (y - 580) / 380);
  b.fill(move(stone, -1, size * 0.07), WET_STONE(tone - 0.28));
  b.paint(stone, (_, v) => mix(WET_STONE(tone - ((v - y) / size) * 0.3), '#2c78a0', chill), { edge: 0, flow: 0 });
  if (b.chance(0.6))
    b.flick(
      x - size * 0.2,
      y - size * 0.13,
      b.jitter(0.15),
      size * b.random(0.2, 0.5),
      size * 0.045,
      tone > 0.5 ? '#fff8d8' : '#8894dc',
    );
}

function doorstep(b: Brush, index: number) {
  const [left, right, y] = [372 - index * 20, 668 + index * 5, 556 + index * 36];
  const tread = rough(poly(`${left + 18} ${y},${right} ${y},${right + 4} ${y + 18},${left} ${y + 18}`), 0.8, 40);
  const riser = rough(rect(left, y + 17, right + 4 - left, 21), 0.8, 40);
  b.paint(riser, (u, v) => WET_STONE(0.1 + 0.4 * spilt(u, v) + 0.06 * noise(u, v, 16, 90)), {
    flow: PI / 2,
    vary: 0.15,
  });
  b.paint(tread, (u, v) => WET_STONE(0.32 + 0.6 * spilt(u, v)), { flow: 0 });
  times(4, (i) => {
    const x = left + 30 + i * 76 + b.random(40);
    b.line(segment(x, y + 18, x + 1, y + 37), 1.6);
  });
}

function bundle(b: Brush, [x, y]: Point) {
  const sack = move('0 2!,22 18,38 50,24 76,-14 78,-36 54,-22 20', x, y);
  patterned(b, sack, calico('rosesOnRed', 44), 0.4);
  b.shade(sack, (u, v) => 0.7 * step(20, 110, x - u + v - y), { flow: rays(x, y) });
  for (const crease of ['0 4,-12 24,-17 46', '1 4,10 22,13 42']) b.cut(move(curve(crease), x, y), 2.6, '#701428');
  b.key(sack, 1.2);
  for (const ear of ['0 6,-24 -6!,-14 10', '0 6,24 -4!,14 12']) b.solid(move(ear, x, y), '#d83838');
}

/** A shelf of sleet cloud, with the last of the day on its underside. */
function cloudBank(b: Brush, [x, y]: Point) {
  const tones = ramp('#181c50 #34347c #6c54a4 #c878a4 #fcb088');
  const [reach, height] = [b.random(90, 130), lerp(50, 16, step(20, 260, y))];
  b.at(x, y, 1, -0.1, () => {
    const across = times(90, (_, t) => (t * 2 - 1) * reach);
    const body = (u: number) => 1 - abs(u / reach) ** 1.4;
    const billows = across.map((u): Point => [
      u,
      -height * body(u) * (0.7 + 0.3 * abs(sin(u / 11 + 2 * noise(u, y, 40)))),
    ]);
    const base = across.map((u): Point => [u, 4 * body(u)]).reverse();
    b.paint([...billows, ...base], (_, v) => tones(0.33 + (0.3 + y / 620) * step(-height * 0.8, 4, v)), {
      flow: 0,
      edge: 0,
      vary: 0.14,
    });
  });
}

export default scene(
  { colour: '#ffd070', shade: '#34307c', ink: '#161232', from: LAMP },
  {
    dusk(b) {
      sky(b, rect(-8, -8, 784, 370), ramp('#20286c #44449c #a05ca4 #fca070'), { wind: 0.5, wisps: 0 });
      for (const at of points('70 34,500 30,690 22,250 56,580 66,130 92,440 96,270 126,170 168,250 200,160 232'))
        cloudBank(b, at);
      swell(b, rect(100, 350, 200, 150), ramp('#181c54 #343c8c #7c68b0 #f4b8b8'), { size: 0.5 });
    },
    lighthouse(b) {
      b.paint(rough(poly('130 362,150 340,168 326,218 324,232 334,240 362'), 3, 10), '#383068', {
        flow: 1.4,
        vary: 0.3,
        edge: 0,
      });
      tower(b, view({ at: [198, 327], scale: 0.85, yaw: 60, pitch: 2 }), { night: true, lantern: 'lit', beam: 120 });
    },
    lowerHouses(b) {
      b.paint(poly('100 440,290 430,290 640,100 640'), '#34386c');
      house(b, view({ at: [160, 440], scale: 3, yaw: 30, pitch: 12 }), { of: 'sisters', night: true });
      house(b, view({ at: [240, 478], scale: 4.2, yaw: -24, pitch: 12 }), { of: 'newlyWeds', night: true });
      house(b, view({ at: [196, 580], scale: 6, yaw: 20, pitch: 10 }), { of: 'cooper', night: true });
    },
    street(b) {
      const ground = plane('-20 578,790 578,1340 990,-560 990');
      const laid = ([x, y]: Point) => ground(x / 1000, y / 700);
      b.wash(rect(-8, 580, 784, 390), (x, y) => WET_STONE(0.06 + 0.52 * spilt(x, y)));
      b.clip(rect(-8, 578, 784, 400), () => {
        for (const { at, corners } of b.cells(rect(0, 0, 1000, 700), 24, 25))
          if (abs(laid(at)[0] - 384) < 440) cobble(b, corners.map(laid), laid(at));
      });
    },
    wetShine(b) {
      const wet = poly('330 700,590 700,590 968,170 968');
      b.carve(wet, {
        flow: 0,
        gap: 7,
        length: 20,
        colour: '#fff8d0',
        width: (x, y) => 0.62 * step(86, 0, abs(x - lerp(490, 420, (y - 700) / 260))) * (0.6 + noise(x, y, 18, 30)),
      });
      for (const pane of ['30 830,110 796,160 826,84 866', '-20 852,22 834,76 870,0 910'])
        b.shine(poly(pane), 1, '#ffa060');
      for (const [x, y] of b.scatter(rect(0, 720, 768, 240), 70, 44))
        for (const angle of [-2.4, -1.6, -0.8]) b.flick(...polar(x, y, angle, 5), angle, 7, 1.4, '#e8e8fc');
    },
    yulesWall(b) {
      const warmth = near(470, 440, 190, 230);
      b.paint(FRONT_WALL, (x, y) => LIMEWASH(0.12 + 0.66 * warmth(x, y)));
      b.clip(FRONT_WALL, () => {
        for (const { at, corners } of b.cells(FRONT_WALL, 46, 25))
          b.paint(rough(grow(poly(corners), 0.9), 1.5, 10), LIMEWASH(0.3 + 0.62 * warmth(...at) + b.random(0.16)), {
            edge: 0,
            flow: -0.1,
          });
        b.shade(FRONT_WALL, (x, y) => 0.8 * step(310, 262, y + x * 0.17) + 0.5 * step(540, 650, y));
      });
    },
    turfRoof(b) {
      smoke(b, curve('356 50,320 26,250 22,170 -6'), 34, ramp('#54488c #9480b8 #dcb8cc'));
      stonework(b, plane('334 54,392 46,396 150,330 150'), 3, 6, ramp('#30204c #784060 #b87078'));
      b.paint(poly('326 46,398 36,400 50,326 60'), '#b8a8d4');
      const roof = rough(poly('244 238,316 128,776 36,776 156'), 4, 16);
      turf(b, roof, ramp('#141c40 #24444c #4c6858 #98946c'), { blade: [12, 18], wind: -0.6 });
      b.carve(roof, {
        flow: -0.18,
        gap: 5,
        length: 14,
        colour: '#d0d0f4',
        width: (x, y) => 1.5 * (noise(x, y + x * 0.18, 46, 14) + 0.5 * step(230, 180, y + x * 0.19) - 0.15),
      });
      times(8, (_, t) => {
        const [top, eave] = [between([330, 126], [790, 34], t), between([274, 232], [752, 160], t)];
        rope(b, [top, ...move([between(top, eave, 0.5)], -9, -6), eave], 3.6, '#b8946c');
        b.solid(b.blob(eave[0], eave[1] + 9, 10, 13, 0.15), '#8c7ca4');
      });
    },
    hearthRoom(b) {
      b.paint(grow(DOORWAY, 1.09), '#f4b868', { flow: PI / 2 });
      b.paint(DOORWAY, (x, y) => GOLD(0.95 - distance([x, y], LAMP) / 400), { flow: rings(...LAMP), vary: 0.12 });
      b.clip(DOORWAY, () => {
        b.haze('#fcb038', 0.3, () => {
          for (const y of [256, 278]) wood(b, poly(`390 ${y + 12},572 ${y - 6},572 ${y + 5},390 ${y + 22}`), '#a05020');
          stonework(b, plane('400 420,490 420,490 530,400 530'), 4, 6, ramp('#a04820 #e08838 #fcc870'));
          b.paint('414 530!,414 470,444 450,474 470,474 530!', '#701c18');
          wood(b, rect(400, 412, 98, 8), '#883818');
          jug(b, 480, 412, 22, { colour: '#c83028' });
          b.paint(rect(400, 528, 176, 34), GOLD(0.6), { flow: 0 });
          times(4, (ring) => b.fill(oval(452, 543, 52 - ring * 12, 11 - ring * 2.6), ring % 2 ? GOLD(0.9) : '#c83028'));
        });
        for (const [x, height] of points('430 30,462 34,446 48'))
          for (const [width, tone] of points('18 0.4,8 0.95'))
            b.cut(
              `${x} 532,${x + 3} ${528 - height / 2},${x - 2} ${524 - height * (1.2 - tone / 2)}`,
              width,
              GOLD(tone),
            );
        b.line(segment(500, 280, 500, 304), 1.6);
        halo(b, ...lantern(b, 500, 358, 58, { metal: METALS.copper }), 44);
      });
      b.key(DOORWAY, 5, '#242c74');
    },
    openDoor(b) {
      const leafOfDoor = plane('568 254,660 232,666 572,572 560');
      b.shadow(move(patch(leafOfDoor), 16, 4), 0.6);
      planks(b, (u, v) => leafOfDoor(v, u), 5, '#2c40a4', { worn: 0.1, nails: false });
      for (const v of [0.14, 0.82]) metalRod(b, [leafOfDoor(0, v), leafOfDoor(0.75, v)], 7, METALS.iron);
      for (const [u, v] of points('0.6 0.3,0.88 0.3,0.6 0.335,0.88 0.335')) b.dot(...leafOfDoor(u, v), 2);
      b.carve(patch(leafOfDoor), {
        flow: PI / 2,
        gap: 6,
        length: 50,
        colour: GOLD(0.5),
        width: (x) => 0.26 * step(630, 566, x),
      });
      metalRod(b, arc(...leafOfDoor(0.8, 0.52), 8, 10, 0, TAU), 3, METALS.brass);
    },
    hanks(b) {
      wood(b, poly('278 318,384 304,384 312,278 326'), '#80482c');
      for (const [x, y, length, colour] of [
        [296, 318, 84, '#b8386c'],
        [318, 315, 98, '#e09030'],
        [342, 312, 80, '#309078'],
        [366, 309, 92, '#c03840'],
      ] as const)
        woolHank(b, x, y, length, colour, b.random(0.08, 0.2));
      litWindow(b, plane('698 290,790 280,792 424,700 426'), 'sprigsOnGreen', () =>
        halo(b, ...candle(b, 742, 424, 60), 30),
      );
      b.shadow(oval(726, 664, 60, 10), 0.6);
    },
    peatStack(b) {
      times(12, (course) =>
        times(4, (i) =>
          b.at(694 + course * 3 + i * 29 + (course % 2) * 8, 656 - course * 15, 1, b.jitter(0.14), () =>
            b.solid(rough(rect(-15, -8, 30, 16), 1.2, 8), b.pick(['#583048', '#7c4448', '#402848', '#985c50'])),
          ),
        ),
      );
    },
    steps: (b) => times(4, (i) => doorstep(b, 3 - i)),
    neighbours(b) {
      stonework(b, plane('-8 70,138 150,146 690,-8 760'), 5, 24, ramp('#201c4c #48306c #7c4878 #b8707c'));
      b.paint(poly('-8 30,158 132,156 158,-8 76'), '#28306c', { flow: 0.5, vary: 0.35 });
      b.cut('-8 30,76 80,160 133', 7, '#d4d0f4');
      litWindow(b, plane('10 172,114 206,116 326,10 312'), 'spotsOnBlue', () =>
        figure(b, islander(7, 'girl'), { at: [60, 436], size: 280, facing: 50, head: { nod: 8 }, expression: 'smile' }),
      );
      litWindow(b, plane('6 420,120 428,122 568,6 584'), 'roses', () => {
        figure(b, islander(4, 'man'), { at: [46, 756], size: 290, facing: 50 });
        figure(b, islander(5, 'woman'), { at: [80, 780], size: 290, pose: 'think', facing: 45, expression: 'smile' });
      });
    },
    creels(b) {
      b.shadow(oval(30, 962, 130, 22), 0.6);
      b.haze('#34307c', 0.25, () => creel(b, 26, 976, 170, '#38a890'));
      b.shadow(oval(130, 966, 30, 8), 0.6);
      b.solid(oval(140, 944, 22), ramp('#581c3c #c83828 #fca048'));
      rope(b, curve('100 930,120 916,140 922,150 944,142 966'), 3);
    },
    well(b) {
      const drum: Surface = (u, v) => [706 - 112 * cos(u * PI), 770 + v * 128 + 36 * sin(u * PI)];
      b.shadow(oval(720, 920, 140, 44), 0.6);
      b.paint(oval(706, 770, 114, 38), (x) => WET_STONE(0.35 + 0.45 * step(720, 590, x)), { flow: rings(706, 770) });
      b.paint(oval(706, 768, 86, 23), '#181c48');
      b.clip(oval(706, 768, 86, 23), () =>
        stonework(
          b,
          (u, v) => [706 - 88 * cos(u * PI), 766 + v * 34 - 23 * sin(u * PI)],
          9,
          2,
          ramp('#181c44 #48386c #a06868'),
        ),
      );
      stonework(b, drum, 8, 5, ramp('#181c44 #34386c #60548c #a87c88'));
      b.shine(patch(drum), (x) => 0.8 * step(660, 594, x));
      b.solid(oval(612, 772, 11, 6), METALS.iron);
      metalRod(b, curve('612 772,614 660,650 596,706 578,764 598,798 670'), 8, METALS.iron);
      b.cut('609 760,611 660,647 594,700 575', 2.6, GOLD(0.6));
      b.solid(oval(706, 602, 15), METALS.copper);
      rope(b, segment(706, 606, 704, 664), 4);
      metalRod(b, arc(704, 696, 31, 34, PI, TAU), 3, METALS.tin);
      b.at(704, 752, 1, 0, () => turnedMetal(b, '24 0,29 28,33 56', METALS.copper, { tilt: 0.25, open: true }));
      for (const at of points('600 908,650 940,740 950,140 700,30 764'))
        tuft(b, ...at, 36, { tones: ramp('#183848 #38745c #b8b050'), wind: -0.5 });
    },
    longShadows(b) {
      b.shadow(shape('398 642!,436 642!,410 700,392 750,352 800,340 836,306 840,312 800,322 750,366 700'), 0.45);
      b.shadow(shape('216 772!,290 764!,220 850,130 930,70 920,140 840'), 0.5);
    },
    nightfall(b) {
      const lit = [
        near(486, 430, 190, 230),
        near(60, 250, 90),
        near(60, 500, 100),
        near(744, 350, 80),
        near(704, 720, 70),
      ];
      b.relight(
        (x, y) =>
          0.62 +
          0.55 *
            max(
              y > 556 ? spilt(x, y) : 0,
              0.7 * step(150, 60, y),
              0.7 * step(90, 40, abs(x - 204)) * step(560, 400, y),
              ...lit.map((pool) => pool(x, y)),
            ),
      );
      b.glow(488, 430, 200, '#f87820', 0.12);
    },
    granny(b) {
      figure(b, CAST.grannyYule, {
        at: [546, 568],
        size: 262,
        facing: -38,
        above: 0,
        pose: 'hands-clasped',
        leftHand: { to: [606, 452], grip: 'flat', elbow: [0.2, -1, 0] },
        rightHand: { to: [492, 462], grip: 'open', palm: 'up' },
        head: { nod: -4, turn: 6 },
        wind: -0.3,
      });
    },
    nilo(b) {
      figure(b, CAST.nilo, {
        at: [412, 641],
        size: 290,
        facing: 104,
        above: 2,
        pose: 'stand',
        head: { nod: 4 },
        adjust: {
          lean: 7,
          rightHand: { at: [-8, 66, 22], grip: 'open' },
          leftFoot: { at: [5, 12, 17] },
          rightFoot: { at: [-5, 0, -3] },
        },
        carry: false,
        expression: 'smile',
      });
    },
    lowrie(b) {
      figure(b, inWinter(CAST.lowrie, '#38a078'), {
        at: [262, 768],
        size: 305,
        facing: 138,
        above: 6,
        pose: 'carry-pail',
        carry: false,
        adjust: { leftHand: { at: [14, 43, 4], elbow: [0.2, 0, -1] } },
        wind: -0.7,
        head: { nod: -8 },
        expression: 'smile',
        inFront: 'hands',
        between: ({ hand }) => bundle(b, hand),
      });
    },
    wool(b) {
      woolStrand(
        b,
        curve(
          '494 464,500 530,512 566,522 574,521 592,508 608,507 628,522 644,521 664,504 680,503 702,488 730,530 772,520 812,474 800,500 782,496 836,410 872',
        ),
        2.2,
        WOOL,
      );
      b.shadow(oval(380, 916, 46, 14), 0.65);
      woolBall(b, 394, 874, 38, WOOL);
      for (const angle of [-2.9, -2.5, -0.5, -0.15]) b.flick(...polar(392, 914, angle, 46), angle, 16, 3.4, '#fffce8');
      b.detail('dropped-knitting', oval(396, 874, 52));
    },
    sleet(b) {
      const inLight = near(460, 540, 230, 340);
      for (const [x, y] of b.scatter(SHEET, 27, 40)) {
        if (distance([x, y], [534, 376]) < 44 || distance([x, y], [436, 368]) < 40) continue;
        const colour = mix('#b4bcf8', '#fff4c8', inLight(x, y));
        const tip = polar(x, y, 2.1, b.random(16, 44));
        b.cut(segment(x, y, ...tip), b.random(0.8, 1.7), colour, 0.65);
        if (b.chance(0.25)) b.dot(...tip, b.random(1.2, 2.4), colour);
      }
    },
  },
);
