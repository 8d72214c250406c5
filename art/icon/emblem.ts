import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { rays, rings } from '../medium/fields';
import { abs, hypot } from '../medium/maths';
import { scene } from '../medium/scene';
import { move, rect, rough, shape, SHEET } from '../medium/shapes';
import { crag } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { surf } from '../motifs/surf';
import { ROCKS } from '../motifs/tones';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';

/** A jigsaw piece about the middle of the sheet's top square, small enough for Android's round mask. */
export const PIECE = shape(
  `244 254!, 310 261, 352 256, 357 241, 345 220, 355 194, 384 186, 413 194, 423 220, 411 241, 416 256, 458 261,
   524 254!, 531 320, 526 362, 511 367, 490 355, 464 365, 456 394, 464 423, 490 433, 511 421, 526 426, 531 468,
   524 534!, 458 527, 416 532, 411 547, 423 568, 413 594, 384 602, 355 594, 345 568, 357 547, 352 532, 310 527,
   244 534!, 237 468, 242 426, 257 421, 278 433, 304 423, 312 394, 304 365, 278 355, 257 367, 242 362, 237 320`,
);

const NIGHT = ramp('#2c7884 #1f5478 #1c3660 #1a2446');
const SUNRISE = ramp('#fff6d8 #f8d478 #f4a458 #e06c44 #c4485c');

export const emblem = scene(
  { colour: '#fff0c0', shade: '#54407c', ink: '#161a32', from: -2.6 },
  {
    night(b) {
      const tone = (x: number, y: number) => hypot(x - 384, y - 330) / 420 - 0.25;
      b.paint(SHEET, (x, y) => NIGHT(tone(x, y)), { flow: rings(384, 330), gap: 5, length: 70, drift: 30, edge: 0 });
    },
    beams(b) {
      const width = (x: number, y: number) => 0.95 - abs(y - 250) / (abs(x - 384) * 0.3 + 8) - abs(x - 384) / 900;
      b.carve(rect(0, 130, 768, 240), { flow: rays(384, 250), gap: 5, length: 160, width, colour: '#fce49c' });
    },
    board(b) {
      b.shadow(move(PIECE, 9, 14), 0.8);
      b.fill(move(PIECE, 3, 7), '#b8945f');
    },
    picture(b) {
      b.clip(PIECE, () => {
        const glow = (x: number, y: number) => SUNRISE(hypot(x - 384, y - 262) / 250 + 0.05 * noise(x, y, 60, 12));
        b.paint(rect(220, 170, 330, 300), glow, { flow: rings(384, 262), gap: 4, length: 40, drift: 14, edge: 0 });
        swell(b, rect(220, 452, 330, 170));
        crag(b, rough('290 516!, 318 480, 352 466, 420 466, 452 484, 480 516!, 384 524', 3, 14), ROCKS.sandstone);
        surf(b, '284 514, 384 526, 486 514', 5);
        tower(b, view({ at: [384, 482], scale: 4.9, stretch: 0.8, pitch: 3 }), { lantern: 'lit', beam: 0, shadows: 0 });
      });
    },
    cutEdge: (b) => b.key(PIECE, 4, '#fcf4dc'),
  },
);
