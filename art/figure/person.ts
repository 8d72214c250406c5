import type { Colour } from '../medium/colour';
import type { Cloth, Model } from './model';
import type { PoseName } from './poses';
import type { Frame } from './space';
import type { Fitting } from './trunk';

export interface Build {
  /** Against Ida, who is 1. */
  readonly height: number;
  readonly frame: 'man' | 'woman' | 'child';
  /** From 0.85, gaunt, to 1.35, stout. */
  readonly girth?: number;
  /** Girth added at the belly alone. */
  readonly belly?: number;
  /** Degrees. */
  readonly stoop?: number;
  readonly bandy?: boolean;
  /** The right forearm lies across the body, whatever the pose. */
  readonly slungArm?: boolean;
}

export interface Face {
  readonly skin?: Colour;
  /** From 0.7, snub, to 1.5, a beak. */
  readonly nose?: number;
  /** How far it drops below the usual. */
  readonly chin?: number;
  readonly ears?: number;
  readonly lined?: boolean;
  readonly freckled?: boolean;
  readonly whiskers?:
    'moustache' | 'square' | 'walrus' | 'chops' | 'fringe' | 'short' | 'full' | 'spade' | 'pointed' | 'forked';
  /** The colour of the rims. */
  readonly spectacles?: Colour;
  readonly expression?: Expression;
}

export type Expression =
  | 'calm'
  | 'smile'
  | 'laugh'
  | 'talk'
  | 'surprised'
  | 'worried'
  | 'sad'
  | 'cross'
  | 'stern'
  | 'intent'
  | 'squint'
  | 'asleep';

export interface Hair {
  readonly colour: Colour;
  readonly style: 'short' | 'tousled' | 'curls' | 'bald' | 'bun' | 'falling' | 'topknot' | 'plait' | 'plaits' | 'bob';
}

export interface Hat {
  readonly kind:
    | 'peaked'
    | 'flat'
    | 'knitted'
    | 'tam'
    | 'bowler'
    | 'brimmed'
    | 'tall'
    | 'boater'
    | 'souwester'
    | 'headscarf'
    | 'mutch'
    | 'stocking'
    | 'helmet'
    | 'wide';
  readonly cloth: Cloth;
  /** The band, bobble or badge. */
  readonly trim?: Colour;
}

export interface Top {
  /** Its `along` is the level on the trunk: 63 at the waist and 83 at the neck. */
  readonly cloth: Cloth;
  readonly neck?: 'roll' | 'collar';
  readonly collar?: Colour;
  readonly sleeves?: Cloth;
  readonly outgrown?: boolean;
  readonly rolledSleeves?: boolean;
  readonly buttons?: Colour;
  readonly tie?: Colour;
  readonly braces?: Colour;
}

export interface Coat {
  readonly cloth: Cloth;
  readonly cut: 'waistcoat' | 'jacket' | 'long';
  readonly buttons?: Colour;
  readonly doubleBreasted?: boolean;
  readonly oiled?: boolean;
}

/** Builds a thing about the point where it is grasped. The frame is upright, and shows its face to the viewer. */
export type Belonging = (model: Model, grasp: Frame) => void;

export interface Person {
  readonly build: Build;
  readonly face: Face;
  readonly hair: Hair;
  readonly hat?: Hat;
  readonly top: Top;
  /** `hem` is how far down the leg it comes: 0.55 at the knee, 1 at the ankle. */
  readonly legs: {
    readonly kind: 'skirt' | 'trousers';
    readonly cloth: Cloth;
    readonly hem?: number;
    readonly stockings?: Colour;
  };
  readonly boots?: { readonly kind: 'laced' | 'sea' | 'bare'; readonly colour?: Colour };
  readonly coat?: Coat;
  readonly apron?: { readonly cloth: Cloth; readonly bib?: boolean };
  /** The cloth's `along` is measured up from the hem, and `across` from the back, or from the side that shows if it `turnsToViewer`. `capeTo` is the level of a straight hem. */
  readonly shawl?: {
    readonly cloth: Cloth;
    readonly fringe?: Colour;
    readonly capeTo?: number;
    readonly turnsToViewer?: boolean;
  };
  readonly scarf?: { readonly cloth: Cloth; readonly long?: boolean };
  /** Mittens or a bandage. */
  readonly hands?: { readonly left?: Colour; readonly right?: Colour };
  /** How they stand when no pose is asked for. */
  readonly stance?: PoseName;
  readonly carries?: Belonging;
  /** Things peculiar to one person. */
  readonly extras?: readonly ((fitting: Fitting) => void)[];
}

export const skinOf = (person: Person): Colour => person.face.skin ?? '#f0bf98';
