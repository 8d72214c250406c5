import { createSprites } from './sprites';

test('a crowded table shows every piece after one slice, and ends fully baked', () => {
  jest.useFakeTimers();
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 5));
  const sprites = createSprites(
    () => ({ uri: 'baked' }),
    () => ({ uri: 'sketch' }),
  );
  const recipes = Array.from({ length: 200 }, (_, piece) => ({ piece, lies: 'table', joined: [], scale: 1 }));
  const shown = () => new Set(recipes.map((recipe) => sprites.nearest(recipe)?.uri));
  recipes.forEach((recipe) => sprites.order(recipe, () => {}));

  jest.runOnlyPendingTimers();
  expect(shown()).toEqual(new Set(['baked', 'sketch']));
  jest.runAllTimers();
  expect(shown()).toEqual(new Set(['baked']));
});
