import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { PuzzlePieceIcon } from 'phosphor-react-native/src/icons/PuzzlePiece';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { useTheme } from './theme';

/** Imported one by one, since the package's index would bundle all 1,500. */
const ICONS = {
  replay: ArrowCounterClockwiseIcon,
  expand: ArrowsOutSimpleIcon,
  book: BookOpenTextIcon,
  books: BooksIcon,
  down: CaretDownIcon,
  back: CaretLeftIcon,
  forward: CaretRightIcon,
  up: CaretUpIcon,
  check: CheckIcon,
  checked: CheckCircleIcon,
  letter: EnvelopeSimpleIcon,
  letterOpen: EnvelopeSimpleOpenIcon,
  settings: GearIcon,
  hint: LightbulbIcon,
  lock: LockSimpleIcon,
  store: StorefrontIcon,
  close: XIcon,
  fit: CornersOutIcon,
  grid: SquaresFourIcon,
  sweep: BroomIcon,
  piece: PuzzlePieceIcon,
  zoom: MagnifyingGlassPlusIcon,
};

export type IconName = keyof typeof ICONS;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly colour?: string;
  readonly filled?: boolean;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, colour, filled = false }: Props) {
  const { ink } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colour ?? ink} weight={filled ? 'fill' : 'regular'} />
    </View>
  );
}
