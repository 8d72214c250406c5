import { Brush } from './brush';
import { Canvas } from './canvas';
import { lightness } from './colour';
import { oval, rect, SHEET } from './shapes';

function blackSheet() {
  const canvas = new Canvas();
  const b = new Brush('test', canvas, { colour: '#fff0c0', shade: '#34407c', ink: '#000', from: Math.PI }, new Map());
  b.fill(SHEET, '#000');
  /** In square sheet units. */
  const whiteArea = () => canvas.pixels.reduce((sum, pixel) => sum + (pixel & 255), 0) / 255 / 4;
  return { b, whiteArea };
}

test.each<[string, number, (b: Brush) => void]>([
  [
    'a slanted triangle',
    2150,
    (b) =>
      b.fill(
        [
          [10, 10],
          [110, 20],
          [80, 60],
        ],
        '#fff',
      ),
  ],
  [
    'a sliver thinner than a pixel',
    30,
    (b) =>
      b.fill(
        [
          [10, 10],
          [310, 90],
          [310, 90.2],
        ],
        '#fff',
      ),
  ],
  ['a shape hanging off the sheet', 1200, (b) => b.fill(rect(-50, 930, 90, 90), '#fff')],
  ['a wash', 2000, (b) => b.wash(rect(10.3, 10.3, 50, 40), () => '#fff')],
  [
    'nested clips',
    400,
    (b) => b.clip(rect(0, 0, 50, 50), () => b.clip(rect(30, 30, 50, 50), () => b.fill(SHEET, '#fff'))),
  ],
  ['a clipped-out hole', 2100, (b) => b.clipOut(rect(30, 30, 50, 50), () => b.fill(rect(0, 0, 50, 50), '#fff'))],
  [
    'paint onto a silhouette',
    600,
    (b) =>
      b.onto(
        () => b.fill(rect(5, 5, 20, 30), '#000'),
        () => b.fill(SHEET, '#fff'),
      ),
  ],
])('%s covers its true area', (_, area, draw) => {
  const { b, whiteArea } = blackSheet();
  draw(b);
  expect(whiteArea() / area).toBeCloseTo(1, 2);
});

test.each([1, -1])('a solid at scale %d is brightest towards the light', (scale) => {
  const { b } = blackSheet();
  b.at(100, 100, scale, 0.7, () => b.solid(oval(0, 0, 50), '#c4402c', { vary: 0 }));
  const seen = b.snapshot();
  expect(lightness(seen(60, 100))).toBeGreaterThan(lightness(seen(140, 100)) + 0.15);
});
