import { banded, checks, gansey, spots, stranded, stripes, tweed } from '../figure/cloths';
import type { Person } from '../figure/person';
import { Chance } from '../medium/chance';
import { mix } from '../medium/colour';
import { nth } from '../medium/maths';

const OATMEAL = '#dccba4';
const BLUES = ['#2f4474', '#4a6490'];
/** Navy, moss and peat, each in two dips: quieter than anyone with a name. */
const DYES = [...BLUES, '#5c7440', '#7c8a4c', '#6e4a32', '#94683f'];

/** An unnamed islander. The same seed always gives the same person. */
export function islander(seed: string | number, kind?: 'man' | 'woman' | 'boy' | 'girl'): Person {
  const chance = new Chance(`${seed} of the island`);
  const who = kind ?? chance.pick(['man', 'woman']);
  const dyes = chance.shuffle(DYES);
  const [main, second, third] = [nth(dyes, 0), nth(dyes, 1), nth(dyes, 2)];
  const isChild = who === 'boy' || who === 'girl';
  const isOld = !isChild && chance.chance(0.3);
  const colour = chance.pick(isOld ? ['#e6e2da', '#a9a8ac'] : ['#54321f', '#352c34', '#8a5a30', '#c49a58', '#7a3c24']);
  const face = {
    skin: chance.pick(['#f0bf98', '#e9b088', '#f5c8a4', '#dea47c']),
    lined: isOld,
    freckled: isChild && chance.chance(0.5),
    nose: isChild ? 0.65 : chance.random(0.8, 1.3),
    expression: chance.pick(['calm', 'smile']),
  };
  const jersey = {
    cloth: chance.pick([
      gansey(main, mix(main, OATMEAL, 0.25)),
      // Blue diamonds on a pale ground belong to the Yules alone.
      stranded(
        OATMEAL,
        dyes.filter((dye) => !BLUES.includes(dye)),
      ),
      stranded(main, [OATMEAL, '#b87848']),
    ]),
    neck: 'roll',
    collar: main,
  } as const;
  const figure = { girth: chance.random(0.9, isChild ? 1.05 : 1.28), stoop: isOld ? chance.random(8, 18) : 0 };
  const skirt = banded(stripes(second, mix(second, OATMEAL, 0.65), chance.random(2.6, 4.2)), [0, 3, second]);
  const child = {
    build: { ...figure, frame: 'child', height: chance.random(0.56, 0.74) },
    face,
    top: jersey,
    boots: { kind: chance.pick(['bare', 'laced']) },
  } as const;
  switch (who) {
    case 'boy':
      return {
        ...child,
        hair: { colour, style: 'tousled' },
        hat: chance.pick([undefined, { kind: 'knitted', cloth: third, trim: OATMEAL }]),
        legs: { kind: 'trousers', cloth: second, hem: 0.6 },
      };
    case 'girl':
      return {
        ...child,
        hair: { colour, style: chance.pick(['bob', 'plait']) },
        hat: chance.pick([undefined, { kind: 'tam', cloth: third, trim: OATMEAL }]),
        legs: { kind: 'skirt', cloth: skirt, hem: 0.6 },
      };
    case 'woman':
      return {
        build: { ...figure, frame: 'woman', height: chance.random(0.89, 1) },
        face,
        hair: { colour, style: chance.pick(['bun', 'topknot']) },
        hat: chance.pick([
          undefined,
          { kind: 'headscarf', cloth: spots(third, OATMEAL) },
          { kind: 'headscarf', cloth: OATMEAL },
        ]),
        top: { cloth: main, rolledSleeves: chance.chance(0.5), buttons: OATMEAL },
        legs: { kind: 'skirt', cloth: skirt, hem: chance.random(0.8, 0.9) },
        apron: chance.pick([
          undefined,
          undefined,
          undefined,
          { cloth: '#eadfc4' },
          { cloth: mix(third, OATMEAL, 0.4) },
        ]),
        shawl: chance.pick([
          undefined,
          { cloth: checks(OATMEAL, third, 5), fringe: third },
          { cloth: checks(third, '#3a3040', 5, OATMEAL), fringe: third },
        ]),
      };
    case 'man':
      return {
        build: { ...figure, frame: 'man', height: chance.random(0.98, 1.09) },
        face: { ...face, whiskers: chance.pick([undefined, 'moustache', 'fringe', 'short', 'full']) },
        hair: { colour, style: 'short' },
        hat: { kind: chance.pick(['knitted', 'knitted', 'flat', 'tam']), cloth: third },
        top: jersey,
        legs: { kind: 'trousers', cloth: tweed(mix(second, '#3a3440', 0.4), second) },
        boots: { kind: chance.pick(['sea', 'laced']) },
      };
  }
}
