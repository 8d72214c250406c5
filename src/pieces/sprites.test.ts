import { createSprites } from './sprites';

function crowdedTable() {
  jest.useFakeTimers();
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 5));
  const sprites = createSprites();
  sprites.start({ bake: () => ({ uri: 'baked' }), sketch: () => ({ uri: 'sketch' }) });
  const recipes = Array.from({ length: 200 }, (_, piece) => ({ piece, lies: 'table', joined: [], scale: 1 }));
  const shown = () => new Set(recipes.map((recipe) => sprites.nearest(recipe)?.uri));
  return { sprites, recipes, shown };
}

test('a crowded table shows every piece after one slice, and ends fully baked', () => {
  const { sprites, recipes, shown } = crowdedTable();
  recipes.forEach((recipe) => sprites.order(recipe, () => {}));

  jest.runOnlyPendingTimers();
  expect(shown()).toEqual(new Set(['baked', 'sketch']));
  jest.runAllTimers();
  expect(shown()).toEqual(new Set(['baked']));
});

test('sketches ordered ahead are made a slice at a time, until they are cancelled', () => {
  const { sprites, recipes, shown } = crowdedTable();
  const cancels = recipes.map((recipe) => sprites.orderSketch(recipe));

  jest.runOnlyPendingTimers();
  expect(shown()).toEqual(new Set(['sketch', undefined]));
  cancels[199]();
  jest.runAllTimers();
  expect(recipes.filter((recipe) => !sprites.nearest(recipe))).toEqual([recipes[199]]);
});
