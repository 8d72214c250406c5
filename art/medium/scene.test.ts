import { createHash } from 'node:crypto';
import type { Brush } from './brush';
import { PRINT_WIDTH } from './format';
import { printScene, scene } from './scene';
import { oval, rect } from './shapes';

const LIGHT = { colour: '#fff0c0', shade: '#34407c', ink: '#161a32', from: -2.4 };
const stone = (y: number) => (b: Brush) => b.solid(b.blob(100, y, 40), '#c4402c');
const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const BELOW_THE_FIRST_STONE = 400 * PRINT_WIDTH * 3;

test('the same scene gives the same picture, and editing one passage leaves the others alone', () => {
  const print = (first: (b: Brush) => unknown) => printScene(scene(LIGHT, { first, second: stone(300) })).pixels;
  const original = print(stone(100));
  const edited = print((b) => [stone(100)(b), stone(110)(b)]);
  expect(digest(print(stone(100)))).toBe(digest(original));
  expect(digest(edited)).not.toBe(digest(original));
  expect(digest(edited.subarray(BELOW_THE_FIRST_STONE))).toBe(digest(original.subarray(BELOW_THE_FIRST_STONE)));
});

test.each<[RegExp, (b: Brush) => unknown]>([
  [/"red" is not a colour/, (b) => b.fill(oval(9, 9, 5), 'red')],
  [/point \[NaN/, (b) => b.dot(NaN, 9, 5)],
  [/is not a number at/, (b) => b.wash(oval(9, 9, 5), () => [NaN, 0, 0])],
  [/"9 0 9 9" is not "x y"/, (b) => b.fill('0 0,9 0 9 9', '#fff')],
  [/each side needs 150/, (b) => b.detail('key', rect(0, 0, 200, 74))],
  [/outside the picture/, (b) => b.detail('key', rect(700, 0, 80, 80))],
  [/recorded twice/, (b) => [0, 1].map(() => b.detail('key', rect(0, 0, 80, 80)))],
])('a mistake is named with its passage: %s', (message, slip) => {
  expect(() => printScene(scene(LIGHT, { slip }))).toThrow(new RegExp(`In the passage "slip".*${message.source}`));
});

test('a detail is recorded once, in printed pixels, through mirroring and a cast shadow', () => {
  const clue = (b: Brush) =>
    b.cast(400, [1, 0.2], () => b.at(300, 400, -2, 0, () => b.detail('key', rect(10, -50, 40, 50))));
  expect(printScene(scene(LIGHT, { clue })).details).toEqual({ key: { x: 400, y: 600, width: 160, height: 200 } });
});
