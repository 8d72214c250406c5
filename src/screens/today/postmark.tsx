import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';

export const POSTMARK_SIZE = 74;
const RADIUS = POSTMARK_SIZE / 2;
const WAVES_WIDTH = 34;
const DEGREES_A_LETTER = 19;

function arched(word: string, side: 'above' | 'below') {
  const turn = side === 'above' ? DEGREES_A_LETTER + 2 : 3 - DEGREES_A_LETTER;
  return [...word].map((letter, i) => (
    <G key={i} transform={`rotate(${(i - (word.length - 1) / 2) * turn})`}>
      <SvgText y={side === 'above' ? -23 : 31} textAnchor="middle" fontSize={12} fontFamily={FONTS.sansSemiBold}>
        {letter}
      </SvgText>
    </G>
  ));
}

export function Postmark({ streak }: { readonly streak: number }) {
  const { wax } = useTheme();
  const days = streak === 1 ? 'day' : 'days';
  return (
    <View accessible role="img" aria-label={`Streak: ${streak} ${days}`} style={styles.mark}>
      <View style={styles.ink}>
        <Svg width={POSTMARK_SIZE + WAVES_WIDTH} height={POSTMARK_SIZE}>
          <G transform={`translate(${RADIUS} ${RADIUS})`} fill={wax}>
            <Circle r={RADIUS - 1} fill="none" stroke={wax} strokeWidth={1.4} />
            {arched('STREAK', 'above')}
            {arched(days.toUpperCase(), 'below')}
            {[-13, -4, 5, 14].map((y) => (
              <Path key={y} d={`M39 ${y}q5-5 10 0t10 0 10 0`} fill="none" stroke={wax} opacity={0.75} />
            ))}
          </G>
        </Svg>
      </View>
      <Text testID="today-streak" variant={streak < 100 ? 'title' : 'heading'} colour="wax" maxFontSizeMultiplier={1}>
        {streak}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: POSTMARK_SIZE,
    height: POSTMARK_SIZE,
    marginRight: 8,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-8deg' }],
  },
  ink: { position: 'absolute', left: 0, top: 0 },
});
