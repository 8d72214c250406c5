import { Text as Inline } from 'react-native';
import type { Detail, Span } from '../../catalogue/schema';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';

interface Props {
  readonly line: readonly Span[];
  /** In an italic line, emphasis is upright. */
  readonly italic?: boolean;
  /** While one detail is lit, the others lose their marker. */
  readonly lit?: Detail;
  readonly onDetail?: (detail: Detail) => void;
}

function faceOf(slanted: boolean, strong: boolean): string {
  if (strong) return slanted ? FONTS.serifBoldItalic : FONTS.serifBold;
  return slanted ? FONTS.serifItalic : FONTS.serif;
}

export function Spans({ line, italic = false, lit, onDetail }: Props) {
  const { marker, wax } = useTheme();
  return line.map(({ text, emphasis = false, strong = false, detail }, i) => (
    <Inline
      key={i}
      onPress={detail && (() => onDetail?.(detail))}
      style={[
        { fontFamily: faceOf(emphasis !== italic, strong) },
        detail && { textDecorationLine: 'underline', textDecorationColor: wax },
        detail && (!lit || lit === detail) && { backgroundColor: marker },
      ]}
    >
      {text}
    </Inline>
  ));
}
