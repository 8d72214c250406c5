/** A part of a perched bird, as an outline on the model in `migrant-perched.ts`. */
const PARTS = {
  head: '14 -112,20 -140,70 -140,72 -110,52 -100,30 -98',
  cap: '26 -128,40 -142,66 -130,62 -121,44 -125',
  cheek: '62 -113,48 -116,32 -112,30 -102,42 -98,54 -105',
  bib: '70 -122,52 -126,39 -116,35 -98,24 -80,26 -60,48 -48,72 -76',
  bibEdge: '60 -128,44 -128,31 -116,26 -98,14 -78,18 -56,40 -50,60 -76',
  breast: '66 -100,46 -97,26 -92,14 -72,24 -56,50 -52,68 -74',
  flank: '30 -82,32 -62,14 -45,-14 -39,-30 -44,-4 -70',
  rump: '-26 -88,-22 -66,-60 -38,-78 -46',
  mantle: '18 -110,24 -94,-6 -74,-34 -68,-12 -94',
  front: '56 -98,40 -94,30 -76,10 -50,-24 -40,0 -38,28 -46,48 -62,56 -82',
  whole: '46 -100,32 -108,34 -128,20 -118,-10 -94,-56 -40,-6 -30,24 -38,48 -60,57 -92',
} as const;

type Marking = 'streak' | 'arrow' | 'spangle' | 'scallop';

export interface Plumage {
  readonly back: string;
  readonly belly: string;
  readonly head: string;
  readonly breast: string;
  /** Flight feathers and their pale fringes. */
  readonly quill: string;
  readonly fringe: string;
  /** The greater and the lesser wing coverts. */
  readonly coverts: readonly [string, string];
  readonly underwing: string;
  readonly bill: string;
  readonly legs: string;
  readonly eyeRing: string;
  readonly brow?: string;
  readonly crest?: string;
  /** 0 for a thrush, and 1 for a ball with a large head. */
  readonly plump: number;
  readonly billLength: number;
  readonly billDepth: number;
  readonly tailLength: number;
  readonly patches: readonly (readonly [part: string, colour: string])[];
  readonly markings: readonly (readonly [part: string, kind: Marking, colour: string])[];
}

const THRUSH = { plump: 0.1, billLength: 21, billDepth: 8, tailLength: 58, eyeRing: '#f8e8c0' };
const FINCH = { plump: 0.5, billLength: 15, billDepth: 12, tailLength: 54, eyeRing: '#e8d0a8' };

const PLUMAGES = {
  redwing: {
    ...THRUSH,
    back: '#7a5634',
    belly: '#fff4dc',
    head: '#6c482c',
    breast: '#fce4b0',
    quill: '#503424',
    fringe: '#c09860',
    coverts: ['#684428', '#7a5634'],
    underwing: '#dc4a1c',
    bill: '#d8a030',
    legs: '#d89070',
    brow: '#fff0c0',
    patches: [
      [PARTS.breast, '#fce4b0'],
      [PARTS.flank, '#dc4a1c'],
      [PARTS.cheek, '#4c3020'],
    ],
    markings: [[PARTS.front, 'streak', '#4c2c20']],
  },
  fieldfare: {
    ...THRUSH,
    back: '#8c4424',
    belly: '#fff8e8',
    head: '#8494b4',
    breast: '#f4b050',
    quill: '#383040',
    fringe: '#b0a4a8',
    coverts: ['#804828', '#9c5028'],
    underwing: '#fffaf0',
    bill: '#f4b830',
    legs: '#58382c',
    brow: '#f4f0e8',
    patches: [
      [PARTS.breast, '#f4b050'],
      [PARTS.head, '#8494b4'],
      [PARTS.rump, '#a0acc4'],
      [PARTS.cheek, '#5c6888'],
    ],
    markings: [[PARTS.front, 'arrow', '#302028']],
  },
  blackbird: {
    ...THRUSH,
    back: '#242844',
    belly: '#2c2840',
    head: '#242844',
    breast: '#302c48',
    quill: '#1c1c34',
    fringe: '#6070a8',
    coverts: ['#20243c', '#2c3458'],
    underwing: '#484460',
    bill: '#ff9410',
    legs: '#58382c',
    eyeRing: '#ffb020',
    tailLength: 66,
    patches: [[PARTS.mantle, '#303c68']],
    markings: [[PARTS.whole, 'scallop', '#546098']],
  },
  starling: {
    ...THRUSH,
    back: '#145c50',
    belly: '#242850',
    head: '#50286c',
    breast: '#14705c',
    quill: '#24243c',
    fringe: '#d8a060',
    coverts: ['#1c4470', '#146058'],
    underwing: '#9c8468',
    bill: '#484050',
    legs: '#e07860',
    eyeRing: '#8878a0',
    billLength: 28,
    tailLength: 34,
    patches: [
      [PARTS.flank, '#542878'],
      [PARTS.breast, '#14705c'],
      [PARTS.head, '#50286c'],
    ],
    markings: [[PARTS.whole, 'spangle', '#fff0d0']],
  },
  robin: {
    ...FINCH,
    back: '#846838',
    belly: '#f8f0e0',
    head: '#846838',
    breast: '#f05c18',
    quill: '#584028',
    fringe: '#b89458',
    coverts: ['#6c502c', '#846838'],
    underwing: '#e8c898',
    bill: '#382828',
    legs: '#80503c',
    plump: 0.8,
    billDepth: 6,
    patches: [
      [PARTS.flank, '#d8b888'],
      [PARTS.bibEdge, '#a0b0c4'],
      [PARTS.bib, '#f05c18'],
    ],
    markings: [],
  },
  brambling: {
    ...FINCH,
    back: '#383040',
    belly: '#fffaf0',
    head: '#383448',
    breast: '#f88c28',
    quill: '#242034',
    fringe: '#f8d898',
    coverts: ['#282438', '#f88c28'],
    underwing: '#fff0b0',
    bill: '#f8c838',
    legs: '#a86848',
    patches: [
      [PARTS.breast, '#f88c28'],
      [PARTS.head, '#383448'],
      [PARTS.rump, '#fffaf0'],
    ],
    markings: [
      [PARTS.mantle, 'scallop', '#e0a860'],
      [PARTS.cap, 'scallop', '#b89870'],
    ],
  },
  snowBunting: {
    ...FINCH,
    back: '#d8b078',
    belly: '#fffcf4',
    head: '#fff4e0',
    breast: '#fffcf4',
    quill: '#242034',
    fringe: '#f0d0a0',
    coverts: ['#ffffff', '#fff8ec'],
    underwing: '#ffffff',
    bill: '#f8b028',
    legs: '#282434',
    billLength: 12,
    patches: [
      [PARTS.head, '#fff4e0'],
      [PARTS.cap, '#c07838'],
      [PARTS.cheek, '#e0a060'],
    ],
    markings: [[PARTS.mantle, 'streak', '#302428']],
  },
  goldcrest: {
    ...FINCH,
    back: '#8c9c38',
    belly: '#f0e8c0',
    head: '#b0b470',
    breast: '#e8dca8',
    quill: '#38382c',
    fringe: '#d8dc80',
    coverts: ['#2c2c28', '#fff8e0'],
    underwing: '#f0e8c0',
    bill: '#282428',
    legs: '#b07838',
    eyeRing: '#fffae8',
    crest: '#ffc410',
    plump: 1,
    billLength: 13,
    billDepth: 5,
    tailLength: 40,
    patches: [
      [PARTS.flank, '#d0c880'],
      [PARTS.head, '#b0b470'],
      [PARTS.cheek, '#dcd8ac'],
    ],
    markings: [],
  },
} satisfies Record<string, Plumage>;

/** The small birds that come to the light in October. */
export type Migrant = keyof typeof PLUMAGES;

export const plumageOf = (kind: Migrant): Plumage => PLUMAGES[kind];
