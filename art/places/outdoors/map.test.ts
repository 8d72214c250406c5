import { inside } from '../../medium/shapes';
import { view } from '../view';
import { alongWade, COASTS, heightAt, HOUSES, LANDMARKS, seaLevel } from './map';

test('every house and inland landmark stands on land', () => {
  const { chapel, ward, kirn, millLoch, tower, kettle } = LANDMARKS;
  const inland = [...Object.values(HOUSES), chapel, ward, kirn, millLoch];
  expect(inland.filter(([x, y]) => !inside(COASTS.ullasay, x, y))).toEqual([]);
  expect([tower, kettle].filter(([x, y]) => !inside(COASTS.head, x, y))).toEqual([]);
});

test('the Ward is about 620 feet high', () => {
  expect(Math.abs(heightAt(...LANDMARKS.ward) - 620)).toBeLessThan(30);
});

test('the Wade covers at half tide', () => {
  expect(alongWade(0.5)[2]).toBeGreaterThan(seaLevel(0.45));
  expect(alongWade(0.5)[2]).toBeLessThan(seaLevel(0.5));
});

test('from the bay, looking north-west, the tower is left of the chapel', () => {
  const bay = view({ eye: [4200, -900, 20], target: [3000, 300, 20] });
  expect(bay.point(...LANDMARKS.tower)[0]).toBeLessThan(bay.point(...LANDMARKS.chapel)[0]);
  expect(bay.ground(...bay.point(...LANDMARKS.pier))[0]).toBeCloseTo(LANDMARKS.pier[0]);
});
