import { BELONGINGS } from '../cast/belongings';
import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { dye } from '../figure/model';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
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
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { plate } from '../motifs/crockery';
import { drivenClouds } from '../motifs/driven-clouds';
import { creel } from '../motifs/gear';
import { candle, halo, lantern } from '../motifs/lamps';
import { stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { snowCap } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { woolBall, woolHank, woolStrand } from '../props/wool-ball';
import { calico, type PrintName } from '../props/wreck-prints';

const LAMP: Point = [486, 310];
const WOOL = '#2c6cdc';
const GOLD = ramp('#b04820 #f08c28 #fcc848 #fff4c0');
const WET_STONE = ramp('#1c1c4c #3c3880 #74549c #c8785c #f8b440 #fff0b0');
const LIMEWASH = ramp('#282c70 #5458a8 #9088c0 #e0b0a0 #fcdca0');
const DOORWAY = poly('392 262,612 238,618 596,388 596');
const FRONT_WALL = poly('268 228,776 140,776 660,256 640');
const SPILL = fromEdge(poly('380 560,600 560,590 720,600 990,150 990,320 720'));

/** A short man. His band is knitted finer and carried over the sleeves, so that it reads as a band at this size. */
const NILO: Person = {
  ...CAST.nilo,
  build: { ...CAST.nilo.build, height: 0.87, girth: 1.14 },
  top: {
    ...CAST.nilo.top,
    cloth: (across, along) => dye(CAST.nilo.top.cloth, across * 1.3, along),
    sleeves: (across, along) => dye(CAST.nilo.top.cloth, across * 1.3 + 52, along + 48),
  },
};

/** How much of the door's light reaches a spot of the street, from 0 to 1. */
const spilt = (x: number, y: number) =>
  step(46, -40, SPILL(x, y) + 16 * noise(x, y, 60, 7)) * lerp(1, 0.8, step(600, 960, y));

function litWindow(b: Brush, pane: Surface, print: PrintName, within: () => unknown) {
  const opening = patch(pane);
  b.glow(...pane(0.5, 0.5), 130, '#f07830', 0.55);
  b.paint(patch(pane, -0.07, -0.06, 1.14, 1.12), '#282c68');
  const lamp = near(...pane(0.5, 0.5), 60);
  b.paint(opening, (x, y) => GOLD(0.25 + 0.7 * lamp(x, y)), { flow: 1.5 });
  b.clip(opening, () => {
    within();
    for (const [edge, way] of points('0 1,1 -1'))
      cloth(b, (u, v) => pane(edge + way * u * lerp(0.42, 0.14, step(0, 0.62, v)), v), calico(print, 34), {
        folds: 3,
        depth: 0.4,
      });
  });
  for (const bar of [patch(pane, 0.485, 0, 0.03, 1), patch(pane, 0, 0.3, 1, 0.026)]) b.fill(bar, '#282c68');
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
  const [left, right, y] = [322 - index * 16, 640 + index * 8, 592 + index * 38];
  const tread = rough(poly(`${left + 18} ${y},${right} ${y},${right + 4} ${y + 18},${left} ${y + 18}`), 0.8, 40);
  const riser = rough(rect(left, y + 17, right + 4 - left, 23), 0.8, 40);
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

export default scene(
  { colour: '#ffd070', shade: '#34307c', ink: '#161232', from: LAMP },
  {
    dusk(b) {
      const [clear, cloud] = [
        ramp('#242c78 #5850a8 #c06ca0 #fc9868 #ffd088'),
        ramp('#141848 #2c2c70 #584898 #b070a0 #fca888'),
      ];
      drivenClouds(b, {
        horizon: 350,
        clear: (_, y) => clear(y / 350),
        cloud: (tone, _, y) => cloud(tone * 0.8 + y / 1100),
        cover: (_, y) => 0.34 - 0.7 * step(140, 330, y),
        from: 1.9,
        slant: -0.2,
        stretch: 1.7,
      });
      swell(b, rect(-8, 350, 310, 150), ramp('#181c54 #343c8c #7c68b0 #f4b8b8'), { size: 50 });
    },
    gulls: (b) =>
      b.haze('#8870ac', 0.3, () => {
        flyingBird(b, 'gull', 40, 40, 50, { pose: 'glide', rotation: -0.3 });
        flyingBird(b, 'gull', 112, 66, 32, { pose: 'up' });
      }),
    lighthouse(b) {
      crag(b, poly('100 368,112 346,124 334,262 334,290 344,290 368'), ramp('#1c1c4c #483068 #94547c'), {
        block: [8, 20],
      });
      b.paint('116 340!,132 326,190 322,256 326,290 342!,230 339,170 341', '#3c5858', { edge: 0.4 });
      surf(b, '96 368,180 371,290 368', 1.8, { under: '#7c68b0', over: '#e8d0e8' });
      station(b, view({ at: [186, 327], scale: 1.1, yaw: 14, pitch: 4 }), { night: true, lantern: 'lit', beam: 170 });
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
      const warmth = near(490, 450, 240, 230);
      b.paint(FRONT_WALL, (x, y) => LIMEWASH(0.08 + 0.7 * warmth(x, y)));
      b.clip(FRONT_WALL, () => {
        for (const { at, corners } of b.cells(FRONT_WALL, 46, 25))
          b.paint(rough(grow(poly(corners), 0.9), 1.5, 10), LIMEWASH(0.22 + 0.72 * warmth(...at) + b.random(0.16)), {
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
      turf(b, roof, ramp('#141c40 #24404c #486050 #8c8060'), { blade: [12, 18], wind: -0.6 });
      const belowRidge = (x: number, y: number) => y + x * 0.2 - 191;
      b.wash(
        roof,
        (x, y) => {
          const lying =
            0.95 - belowRidge(x, y) / 40 + 0.5 * noise(x + y * 0.6, y, 26, 90) + 0.2 * noise(x + y * 0.6, y, 4, 14);
          return fade(mix('#7880c0', '#d8d4f4', lying), 0.92 * step(0, 0.3, lying));
        },
        0.5,
      );
      times(8, (_, t) => {
        const [top, eave] = [between([330, 126], [790, 34], t), between([274, 232], [752, 160], t)];
        rope(b, [top, ...move([between(top, eave, 0.5)], -9, -6), eave], 3.6, '#b8946c');
        b.solid(b.blob(eave[0], eave[1] + 9, 10, 13, 0.15), '#8c7ca4');
      });
    },
    hearthRoom(b) {
      b.paint(grow(DOORWAY, 1.09), '#e8a878', { flow: PI / 2 });
      b.paint(DOORWAY, (x, y) => GOLD(1 - distance([x, y], LAMP) / 330), { flow: rings(...LAMP), vary: 0.12 });
      b.clip(DOORWAY, () => {
        b.haze('#fcb038', 0.35, () => {
          for (const y of [248, 272])
            wood(b, poly(`380 ${y + 14},620 ${y - 10},620 ${y + 1},380 ${y + 24}`), '#a05020');
          wood(b, rect(430, 374, 140, 6), '#883818');
          for (const x of [452, 484, 516, 548]) plate(b, x, 360, 14);
          stonework(b, plane('390 450,480 450,480 552,390 552'), 4, 6, ramp('#a04820 #e08838 #fcc870'));
          b.paint('410 552!,410 496,440 478,468 496,468 552!', '#701c18');
          b.paint(rect(380, 550, 240, 50), GOLD(0.72), { flow: 0 });
          times(4, (ring) => b.fill(oval(452, 568, 56 - ring * 13, 12 - ring * 2.8), ring % 2 ? GOLD(0.9) : '#c83028'));
        });
        times(14, (_, t) =>
          b.flick(442 + b.jitter(20), 554, -PI / 2, b.random(26, 56), 8, GOLD(0.4 + t * 0.6), b.jitter(0.4)),
        );
        b.line(segment(LAMP[0], 262, LAMP[0], 278), 1.6);
        halo(b, ...lantern(b, LAMP[0], 334, 60, { metal: METALS.iron }), 44);
      });
      b.key(DOORWAY, 5, '#242c74');
    },
    openDoor(b) {
      // It is hinged on the right jamb and swung inwards, so its free edge is the farther one.
      const leafOfDoor = plane('612 240,550 268,553 578,618 595');
      b.shadow(poly('553 578,618 595,566 597'), 0.5);
      planks(b, (u, v) => leafOfDoor(v, u), 5, '#2c40a4', { worn: 0.1, nails: false });
      b.flat(poly('550 268,543 268,546 578,553 578'), '#7c94e0');
      for (const v of [0.14, 0.84]) metalRod(b, [leafOfDoor(0, v), leafOfDoor(0.75, v)], 7, METALS.iron);
      b.carve(patch(leafOfDoor), {
        flow: PI / 2,
        gap: 6,
        length: 50,
        colour: GOLD(0.5),
        width: (x) => 0.2 * step(596, 546, x),
      });
      metalRod(b, arc(...leafOfDoor(0.6, 0.42), 6, 10, 0, TAU), 3, METALS.brass);
    },
    hanks(b) {
      wood(b, poly('274 300,368 288,368 296,274 308'), '#80482c');
      for (const [x, y, length, colour] of [
        [290, 300, 84, '#b8386c'],
        [311, 297, 98, '#e09030'],
        [332, 294, 80, '#309078'],
        [353, 291, 78, '#c03840'],
      ] as const)
        woolHank(b, x, y, length, colour, b.random(0.08, 0.2));
      litWindow(b, plane('664 294,764 284,766 424,666 426'), 'sprigsOnGreen', () =>
        halo(b, ...candle(b, 700, 424, 60), 30),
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
    steps: (b) => times(3, (i) => doorstep(b, 2 - i)),
    neighbours(b) {
      smoke(b, curve('44 236,30 200,0 180,-30 170'), 22, ramp('#54488c #9480b8 #dcb8cc'));
      stonework(b, plane('24 240,68 246,70 340,22 330'), 2, 6, ramp('#241c4c #583868 #a06478'));
      b.paint(poly('18 230,72 237,73 248,18 242'), '#b8b0e0');
      const wall = plane('-8 384,140 424,144 668,-8 744');
      stonework(b, wall, 5, 13, ramp('#2c2458 #5c407c #986090 #d89490'));
      b.shade(patch(wall, 0, 0, 1, 0.1), 0.6);
      stonework(b, plane('-8 286,98 346,158 434,-8 394'), 8, 7, ramp('#141c48 #283878 #4c60a4 #98a0d8'));
      snowCap(b, '-8 285,46 315,98 345', 6, ramp('#7880c0 #d8d4f4'));
      litWindow(b, plane('6 440,118 456,120 572,6 590'), 'roses', () =>
        b.haze('#c05828', 0.25, () => {
          figure(b, islander(4, 'man'), { at: [28, 730], size: 250, facing: 62, adjust: { lean: 8 }, shadow: false });
          figure(b, islander(7, 'girl'), { at: [80, 694], size: 270, facing: 58, pose: 'lean-on-rail', shadow: false });
        }),
      );
    },
    jess: (b) =>
      b.haze('#34307c', 0.22, () =>
        figure(b, CAST.jess, {
          at: [174, 622],
          size: 160,
          facing: 62,
          pose: 'arms-folded',
          head: { nod: -8 },
          wind: -0.6,
        }),
      ),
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
      b.shadow(shape('478 602!,540 602!,536 660,530 730,512 770,504 806,478 806,474 770,460 730,470 660'), 0.42);
      b.shadow(shape('372 610!,416 610!,390 700,372 770,330 830,312 880,280 876,292 820,300 760,346 690'), 0.42);
      b.shadow(shape('226 812!,296 804!,230 880,150 950,90 940,150 870'), 0.5);
    },
    nightfall(b) {
      const lit = [
        near(486, 430, 190, 230),
        near(110, 250, 160),
        near(60, 500, 100),
        near(716, 350, 80),
        near(704, 720, 70),
      ];
      b.relight(
        (x, y) =>
          0.56 +
          0.64 *
            max(
              y > 592 ? spilt(x, y) : 0,
              0.7 * step(150, 60, y),
              0.7 * step(90, 40, abs(x - 204)) * step(560, 400, y),
              ...lit.map((pool) => pool(x, y)),
            ),
      );
      b.glow(488, 430, 200, '#f87820', 0.12);
    },
    granny(b) {
      b.withLight({ from: -1.9 }, () =>
        figure(b, GRANNY_AT_EIGHTY_FOUR, {
          at: [496, 598],
          size: 304,
          facing: 20,
          above: 2,
          pose: 'hands-clasped',
          leftHand: { to: [548, 446], grip: 'grip', palm: 'back', elbow: [0.3, -1, 0] },
          rightHand: { to: [492, 480], grip: 'grip', nearer: 6 },
          holds: BELONGINGS.knitting,
          head: { nod: -6, turn: 2 },
          expression: 'calm',
          wind: -0.4,
        }),
      );
    },
    nilo(b) {
      b.paint(poly('358 596,440 596,436 608,348 608'), '#a85830', { vary: 0.4 });
      figure(b, NILO, {
        at: [396, 606],
        size: 308,
        facing: 22,
        above: 2,
        pose: 'stand',
        head: { nod: 4, turn: 34 },
        adjust: {
          lean: 5,
          curl: 9,
          rightHand: { at: [-2.5, 53, 11], grip: 'loose' },
          leftHand: { at: [2.5, 52, 11], grip: 'loose' },
          rightFoot: { at: [-5, 0, -11], heel: 38 },
          leftFoot: { at: [3, 0, 2] },
        },
        carry: false,
        expression: 'calm',
      });
    },
    lowrie(b) {
      figure(b, inWinter(CAST.lowrie, '#38a078'), {
        at: [268, 808],
        size: 330,
        facing: 138,
        above: 6,
        pose: 'carry-pail',
        carry: false,
        adjust: { leftHand: { at: [14, 43, 4], elbow: [0.2, 0, -1] } },
        wind: -0.2,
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
          '490 480,474 540,462 596,456 610,455 630,446 647,445 668,452 685,451 706,436 734,470 772,460 812,420 800,444 782,452 840,406 880',
        ),
        2.2,
        WOOL,
      );
      b.shadow(oval(386, 904, 32, 10), 0.65);
      woolBall(b, 394, 876, 27, WOOL);
      for (const angle of [-2.9, -2.5, -0.5, -0.15]) b.flick(...polar(392, 904, angle, 32), angle, 13, 2.8, '#fffce8');
      b.detail('dropped-knitting', oval(396, 876, 46));
    },
    sleet(b) {
      const inLight = near(460, 540, 230, 340);
      for (const [x, y] of b.scatter(SHEET, 27, 40)) {
        if (distance([x, y], [514, 378]) < 50 || distance([x, y], [414, 352]) < 46) continue;
        const colour = mix('#b4bcf8', '#fff4c8', inLight(x, y));
        const tip = polar(x, y, 2.1, b.random(16, 44));
        b.cut(segment(x, y, ...tip), b.random(0.8, 1.7), colour, 0.65);
        if (b.chance(0.25)) b.dot(...tip, b.random(1.2, 2.4), colour);
      }
    },
  },
);
