const light = {
  paper: '#F3EBDB',
  sheet: '#FCF8EE',
  well: '#E5D9C1',
  ink: '#1E2A3D',
  soft: '#5E574B',
  wax: '#A0301D',
  line: '#857A66',
  rule: '#D5C8AE',
  wrapping: '#DFCBA8',
  table: '#46534C',
  marker: '#F6DD96',
};

export type Colours = Readonly<typeof light>;
export type Scheme = 'light' | 'dark';

export const COLOURS: Readonly<Record<Scheme, Colours>> = {
  light,
  dark: {
    paper: '#161C26',
    sheet: '#1F2733',
    well: '#2C3542',
    ink: '#F1E8D5',
    soft: '#B3AD9F',
    wax: '#F0997C',
    line: '#7D8490',
    rule: '#353E4B',
    wrapping: '#322F2C',
    table: '#2F3935',
    marker: '#55451F',
  },
};

/** Things that lie on the page, such as stamps and envelopes, keep their colours in the dark. */
export const FIXED = {
  onTable: '#F6EFDF',
  progress: '#F2D193',
  card: '#FFFBF1',
  ink: light.ink,
  wax: light.wax,
  scrim: 'rgba(16, 14, 16, 0.62)',
} as const;

export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifMedium: 'Literata_500Medium',
  serifBold: 'Literata_700Bold',
  serifBoldItalic: 'Literata_700Bold_Italic',
  sans: 'SourceSans3_400Regular',
  sansSemiBold: 'SourceSans3_600SemiBold',
} as const;

export const TYPE = {
  title: { fontFamily: FONTS.serifMedium, fontSize: 28, lineHeight: 34 },
  date: { fontFamily: FONTS.serifMedium, fontSize: 25, lineHeight: 34 },
  heading: { fontFamily: FONTS.serifMedium, fontSize: 22, lineHeight: 28 },
  row: { fontFamily: FONTS.serifMedium, fontSize: 18, lineHeight: 24 },
  question: { fontFamily: FONTS.serifItalic, fontSize: 18, lineHeight: 25 },
  letter: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 20 },
  tab: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 17 },
  button: { fontFamily: FONTS.sansSemiBold, fontSize: 18, lineHeight: 24 },
  control: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  capitals: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const;

/** In points. `column` is the widest that a page of text or controls grows. */
export const SIZE = { margin: 24, target: 44, button: 52, radius: 6, drawerRadius: 14, column: 620 } as const;

/** In milliseconds. */
export const MOTION = { drawer: 280, spotlight: 400, reduced: 150 } as const;
