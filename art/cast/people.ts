import { banded, checks, gansey, hoops, spots, stripes, tweed } from '../figure/cloths';
import type { Cloth } from '../figure/model';
import type { Person } from '../figure/person';
import { abs, round } from '../medium/maths';
import { BELONGINGS, BRASS } from './belongings';
import { buttonhole, clockKey, earring, jabot, pencil, quill, sling, stringBelt, veil } from './trimmings';

const [NAVY, WHITE, CREAM, BLACK, CHARCOAL, BLOND] = ['#27386a', '#faf3e2', '#f0e3c2', '#2c2938', '#4a4856', '#e0b866'];
const BLACK_BOOTS = { kind: 'laced', colour: BLACK } as const;
const KEEPERS_CAP = { kind: 'peaked', cloth: NAVY, trim: BRASS } as const;

/** The Yules' mistake: a row of blue diamonds along the level `middle`, of which the one at 0 is red. */
const yuleDiamonds =
  (middle: number, every: number): Cloth =>
  (across, along) => {
    const index = round(across / every);
    const isDiamond = abs(across / every - index) / 0.48 + abs(along - middle) / (every * 0.6) < 1;
    return !isDiamond ? CREAM : index === 0 ? '#e0261f' : '#2a58b0';
  };

const hobdayCheck = checks('#9cc050', '#5f9038', 3.8, '#e8f0b8');
const gingerTweed = tweed('#c4742c', '#7c4420');

export const CAST = {
  ida: {
    build: { height: 1, frame: 'woman', girth: 0.93 },
    face: { nose: 0.95 },
    hair: { colour: '#54321f', style: 'bun' },
    hat: KEEPERS_CAP,
    top: { cloth: WHITE },
    coat: { cut: 'jacket', cloth: '#e2432a', buttons: '#f0c050', doubleBreasted: true },
    legs: { kind: 'skirt', cloth: banded(NAVY, [3, 3.8, '#4a60a0'], [5, 5.8, '#4a60a0']) },
    boots: BLACK_BOOTS,
    carries: BELONGINGS.notebook,
  },
  abel: {
    build: { height: 1.05, frame: 'man', girth: 1.2, stoop: 14, slungArm: true },
    face: { whiskers: 'full', lined: true, nose: 1.2 },
    hair: { colour: '#eeeae2', style: 'bald' },
    top: { cloth: WHITE },
    coat: { cut: 'waistcoat', cloth: '#c08c50' },
    legs: { kind: 'trousers', cloth: CHARCOAL },
    carries: BELONGINGS.stick,
    extras: [sling, pencil],
  },
  dot: {
    build: { height: 0.92, frame: 'woman', girth: 1.36 },
    face: { nose: 0.7, skin: '#f5c8a4' },
    hair: { colour: '#bc5a28', style: 'falling' },
    top: { cloth: '#5a86dc', rolledSleeves: true, neck: 'collar', collar: WHITE },
    legs: { kind: 'skirt', cloth: '#5a86dc' },
    apron: { cloth: WHITE, bib: true },
    carries: BELONGINGS.basket,
  },
  hobday: {
    build: { height: 1.1, frame: 'man', girth: 0.78 },
    face: { whiskers: 'moustache', ears: 1.45, expression: 'smile' },
    hair: { colour: '#cc9a58', style: 'short' },
    hat: { kind: 'boater', cloth: '#e2c588', trim: '#a83440' },
    top: { cloth: WHITE, neck: 'collar', tie: '#a83440' },
    coat: { cut: 'jacket', cloth: hobdayCheck },
    legs: { kind: 'trousers', cloth: hobdayCheck, hem: 0.96 },
    boots: { kind: 'laced', colour: '#8a4c28' },
    carries: BELONGINGS.pottedPlant,
    extras: [buttonhole],
  },
  orde: {
    build: { height: 0.98, frame: 'man', girth: 1.36 },
    face: { whiskers: 'forked', lined: true, nose: 1.3 },
    hair: { colour: '#a9a8ac', style: 'short' },
    hat: KEEPERS_CAP,
    top: { cloth: WHITE },
    coat: { cut: 'long', cloth: NAVY, buttons: BRASS, doubleBreasted: true },
    legs: { kind: 'trousers', cloth: NAVY },
    boots: BLACK_BOOTS,
  },
  lowrie: {
    build: { height: 1.14, frame: 'man', girth: 0.82 },
    face: { freckled: true, nose: 0.85, ears: 1.15, skin: '#f5c8a4' },
    hair: { colour: '#ea7020', style: 'tousled' },
    top: {
      cloth: banded(gansey(CREAM, '#d6c49c'), [70.5, 73, spots(CREAM, NAVY, 2)], [73, 90, NAVY]),
      sleeves: banded(gansey(CREAM, '#d6c49c'), [19, 60, NAVY]),
      neck: 'roll',
      collar: NAVY,
      outgrown: true,
    },
    legs: { kind: 'trousers', cloth: NAVY, hem: 0.93 },
    carries: BELONGINGS.oilCan,
  },
  jess: {
    build: { height: 1, frame: 'woman', girth: 1.22 },
    face: { expression: 'smile', skin: '#e9b088' },
    hair: { colour: BLACK, style: 'plait' },
    hat: { kind: 'headscarf', cloth: '#f07c1c' },
    top: { cloth: '#149060', rolledSleeves: true, buttons: CREAM },
    legs: { kind: 'skirt', cloth: stripes('#70401f', '#e87c28', 4, 0.5), hem: 0.64 },
    boots: { kind: 'sea' },
    stance: 'hands-on-hips',
    carries: BELONGINGS.rope,
  },
  mossie: {
    build: { height: 0.68, frame: 'child', girth: 0.98, stoop: 13 },
    face: { expression: 'squint', skin: '#edb890' },
    hair: { colour: BLACK, style: 'plaits' },
    top: { cloth: '#8f909c', neck: 'roll' },
    legs: { kind: 'skirt', cloth: '#ee7f9c', hem: 0.52 },
    apron: { cloth: '#f28ea8', bib: true },
    boots: { kind: 'bare' },
    carries: BELONGINGS.tin,
  },
  rendall: {
    build: { height: 1.02, frame: 'woman', girth: 0.95, stoop: -4 },
    face: { lined: true, nose: 1.2, expression: 'stern' },
    hair: { colour: '#85868f', style: 'bun' },
    hat: { kind: 'mutch', cloth: WHITE },
    top: { cloth: BLACK },
    legs: { kind: 'skirt', cloth: BLACK, hem: 0.96 },
    shawl: { cloth: banded('#7c48b4', [1, 1.9, '#bc9ae0']), capeTo: 67 },
    boots: BLACK_BOOTS,
    stance: 'hands-behind',
    extras: [clockKey],
  },
  erland: {
    build: { height: 1.12, frame: 'man', girth: 1.38 },
    face: { whiskers: 'spade', skin: '#e9ac84' },
    hair: { colour: BLOND, style: 'short' },
    hat: { kind: 'stocking', cloth: '#d62f2c' },
    top: { cloth: '#9c4830', neck: 'roll' },
    legs: { kind: 'trousers', cloth: '#55504c' },
    boots: { kind: 'sea' },
    carries: BELONGINGS.mallet,
  },
  fergus: {
    build: { height: 0.86, frame: 'man', girth: 0.88, bandy: true },
    face: { whiskers: 'pointed', nose: 1.3, expression: 'talk', skin: '#e9ac84' },
    hair: { colour: BLOND, style: 'short' },
    hat: { kind: 'stocking', cloth: '#68b8ea' },
    top: { cloth: hoops(WHITE, '#2c5cb0', 4, 0.5), neck: 'roll', collar: '#2c5cb0' },
    legs: { kind: 'trousers', cloth: '#7a5c40' },
    carries: BELONGINGS.handsaw,
  },
  tibbet: {
    build: { height: 0.88, frame: 'man', girth: 1.3, belly: 1 },
    face: { whiskers: 'chops', skin: '#f7b8a4', nose: 0.85, expression: 'smile' },
    hair: { colour: '#f2eee8', style: 'short' },
    hat: { kind: 'peaked', cloth: WHITE, trim: BRASS },
    top: { cloth: WHITE, neck: 'collar', tie: BLACK },
    coat: { cut: 'jacket', cloth: '#2450c0', buttons: '#f0c050', doubleBreasted: true },
    legs: { kind: 'trousers', cloth: WHITE },
    boots: BLACK_BOOTS,
    carries: BELONGINGS.dispatchCase,
  },
  crake: {
    build: { height: 1.04, frame: 'man', girth: 0.82, stoop: 36 },
    face: { lined: true, nose: 1.55, chin: 1.5, expression: 'cross', skin: '#e0b490' },
    hair: { colour: '#b4b2b0', style: 'short' },
    hat: { kind: 'tall', cloth: BLACK, trim: CHARCOAL },
    top: { cloth: '#54463c' },
    coat: { cut: 'long', cloth: '#647a34', doubleBreasted: true },
    legs: { kind: 'trousers', cloth: '#54463c' },
    carries: BELONGINGS.spade,
    extras: [stringBelt],
  },
  umphray: {
    build: { height: 0.96, frame: 'woman', girth: 1.2, stoop: -11 },
    face: { nose: 1.1, expression: 'stern' },
    hair: { colour: '#7a5a44', style: 'bun' },
    hat: { kind: 'wide', cloth: '#c02882', trim: '#701858' },
    top: { cloth: WHITE },
    coat: { cut: 'jacket', cloth: '#c02882' },
    legs: { kind: 'skirt', cloth: banded('#b02478', [4, 6.5, '#701858']), hem: 0.95 },
    boots: BLACK_BOOTS,
    carries: BELONGINGS.music,
    extras: [quill, jabot],
  },
  grannyYule: {
    build: { height: 0.78, frame: 'woman', girth: 1.36, stoop: 12 },
    face: { lined: true, nose: 1.1 },
    hair: { colour: '#f2eee8', style: 'bun' },
    hat: { kind: 'headscarf', cloth: BLACK },
    top: { cloth: CHARCOAL },
    legs: { kind: 'skirt', cloth: CHARCOAL, hem: 0.95 },
    shawl: {
      cloth: banded(CREAM, [0.8, 9, yuleDiamonds(4.9, 6.6)], [9.4, 10, '#2a58b0']),
      fringe: CREAM,
      turnsToViewer: true,
    },
    boots: BLACK_BOOTS,
    carries: BELONGINGS.knitting,
  },
  nilo: {
    build: { height: 0.98, frame: 'man', girth: 1.06 },
    face: { whiskers: 'short', skin: '#b87a50', nose: 1 },
    hair: { colour: BLACK, style: 'curls' },
    top: {
      cloth: banded('#b4542a', [66.8, 75.2, yuleDiamonds(71, 5.2)], [66, 76, '#2a58b0']),
      sleeves: '#b4542a',
      neck: 'roll',
    },
    legs: { kind: 'trousers', cloth: '#cdbb94' },
    carries: BELONGINGS.knottedCord,
    extras: [earring],
  },
  stroud: {
    build: { height: 1.03, frame: 'man', girth: 0.85 },
    face: { whiskers: 'square', expression: 'stern' },
    hair: { colour: BLACK, style: 'short' },
    hat: { kind: 'bowler', cloth: '#8e909c', trim: CHARCOAL },
    top: { cloth: WHITE, neck: 'collar', tie: BLACK },
    coat: { cut: 'long', cloth: '#c8c9cc' },
    legs: { kind: 'trousers', cloth: stripes(CHARCOAL, '#6c6a78', 1.5) },
    boots: BLACK_BOOTS,
    carries: BELONGINGS.measuringRod,
  },
  wintle: {
    build: { height: 1.06, frame: 'woman', girth: 1.2 },
    face: { expression: 'talk', nose: 1.1, skin: '#eeb08c' },
    hair: { colour: '#9a8878', style: 'bun' },
    hat: { kind: 'boater', cloth: '#e2c588', trim: '#4fa860' },
    top: { cloth: WHITE, neck: 'collar', tie: '#4fa860' },
    coat: { cut: 'jacket', cloth: '#1fb0b4' },
    legs: { kind: 'trousers', cloth: '#1fa4aa', hem: 0.6, stockings: '#d8c8a0' },
    carries: BELONGINGS.shrimpingNet,
    extras: [veil],
  },
  knapp: {
    build: { height: 0.95, frame: 'man', girth: 1.36, stoop: -6 },
    face: { whiskers: 'walrus', skin: '#e27c6c', nose: 1.25, expression: 'cross' },
    hair: { colour: '#e6e0d6', style: 'short' },
    hat: { kind: 'helmet', cloth: WHITE, trim: '#dccfae' },
    top: { cloth: gingerTweed, neck: 'roll' },
    shawl: { cloth: gingerTweed, capeTo: 60 },
    legs: { kind: 'trousers', cloth: gingerTweed, stockings: '#a86428' },
    boots: { kind: 'sea', colour: '#a86428' },
    carries: BELONGINGS.telescope,
  },
} as const satisfies Record<string, Person>;
