import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { useFontScale, useTheme } from './theme';
import { TYPE, type Colours } from './tokens';

type Variant = keyof typeof TYPE;

interface Props extends TextProps {
  readonly variant?: Variant;
  readonly colour?: keyof Colours;
  /** Makes the text a heading of this level for screen readers. */
  readonly level?: 1 | 2 | 3;
}

/** Display sizes grow less than body text does, as the system's own do, so that their words stay whole. */
const MOST_GROWTH: Partial<Record<Variant, number>> = { title: 1.5, date: 1.5, heading: 1.7 };

/**
 * Applies the system's text size itself, to any size in `style` too, so that layout can rely on the same number
 * on every platform. `maxFontSizeMultiplier` caps it.
 */
export function Text({ variant = 'body', colour = 'ink', level, maxFontSizeMultiplier, style, ...props }: Props) {
  const colours = useTheme();
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? MOST_GROWTH[variant] ?? Infinity);
  const type = TYPE[variant];
  const own: TextStyle = StyleSheet.flatten(style) ?? {};
  const fontSize = own.fontSize ?? type.fontSize;
  const lineHeight = own.lineHeight ?? (type.lineHeight * fontSize) / type.fontSize;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      allowFontScaling={false}
      style={[type, { color: colours[colour] }, own, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
    />
  );
}
