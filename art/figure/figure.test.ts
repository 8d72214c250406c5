import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { Brush } from '../medium/brush';
import { Canvas } from '../medium/canvas';
import { PRINT_SCALE, PRINT_WIDTH } from '../medium/format';
import { distance } from '../medium/shapes';
import { figure } from './figure';

function paint(person, options) {
  const canvas = new Canvas();
  const brush = new Brush(
    'test',
    canvas,
    { colour: '#ffe2a8', shade: '#5a55a0', ink: '#2a2140', from: -2.4 },
    new Map(),
  );
  const anchors = figure(brush, person, { at: [300, 500], size: 100, ...options });
  const colourAt = ([x, y]) => {
    const pixel = canvas.pixels[Math.round(y * PRINT_SCALE) * PRINT_WIDTH + Math.round(x * PRINT_SCALE)];
    return { red: pixel >> 16, green: (pixel >> 8) & 255 };
  };
  return { ...anchors, colourAt };
}

test.each([0, 70, 180, -120])('a hand closes on a point of the sheet when facing %d', (facing) => {
  const { rightHand } = paint(CAST.ida, { facing, rightHand: [315, 435] });
  expect(distance(rightHand, [315, 435])).toBeLessThan(1.5);
});

test('an arm does not stretch to a point out of reach', () => {
  const { rightHand, rightShoulder } = paint(CAST.ida, { rightHand: [600, 420] });
  expect(distance(rightHand, rightShoulder)).toBeLessThan(37);
});

test('Abel waves with his left hand, whichever way he faces', () => {
  const { leftHand, rightHand, head } = paint(CAST.abel, { pose: 'wave', facing: -40 });
  expect(leftHand[1]).toBeLessThan(head[1]);
  expect(rightHand[1]).toBeGreaterThan(head[1] + 15);
});

test.each([0, 40, -40, 150, 180])("the red diamond of Granny Yule's shawl shows when facing %d", (facing) => {
  const { clue, colourAt } = paint(CAST.grannyYule, { facing, size: 250 });
  const { red, green } = colourAt(clue);
  expect(red).toBeGreaterThan(green * 2);
});

test('an islander depends on the seed alone', () => {
  expect(islander(7)).toMatchObject({ build: islander(7).build, face: islander(7).face });
  expect(islander(7).build).not.toEqual(islander(8).build);
});

test('an unknown pose is refused with the list of poses', () => {
  expect(() => paint(CAST.ida, { pose: 'juggle' })).toThrow(/no pose "juggle".*stand/);
});
