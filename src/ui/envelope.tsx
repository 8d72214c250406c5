import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Text } from './text';
import { FIXED, FONTS } from './tokens';

/** The drawing's own units. The envelope fills the part below `top`; an opened letter rises above it. */
const ART = { width: 184, height: 150, top: 32 };

const WAX = 'M0-22C7-24 11-19 16-16S23-7 22 0 22 11 16 16 7 22 0 22-11 22-16 15-24 7-22 0-21-11-15-16-7-21 0-22z';
const TOWER = 'M-4.5 10-3-3h6l1.5 13zM-4.5-4v-1.5h9V-4zM-2.5-6.5v-3L0-12l2.5 2.5v3zM-8 10H8v1.5H-8z';

function Seal({ y, cracked }: { readonly y: number; readonly cracked: boolean }) {
  return (
    <G transform={`translate(92 ${y})`}>
      <Path d={WAX} fill="#3B0F08" opacity={0.35} transform="translate(0.8 1.8)" />
      <Path d={WAX} fill="#A8301E" />
      <Path d="M-18-8C-15-15-8-19 0-19" stroke="#D9694F" strokeWidth={1.5} strokeLinecap="round" fill="none" />
      <Circle r={15} fill="#8C2415" stroke="#C9513A" strokeWidth={1} />
      <Path d={TOWER} fill="#DB745B" />
      <Path d="M-5-8l-6-2M-5-7l-6 2M5-8l6-2M5-7l6 2" stroke="#DB745B" strokeWidth={1} strokeLinecap="round" />
      {cracked && <Path d="M2-23l-4 9 4 7-4 8 4 8-3 6 1 8" stroke="#F3E8CF" strokeWidth={2.6} fill="none" />}
    </G>
  );
}

function Sealed() {
  return (
    <>
      <Rect y={32} width={184} height={118} rx={2} fill="#FBF5E4" />
      <Path d="M0 34 92 92l92-58z" fill="#100A04" opacity={0.13} />
      <Path d="M0 32.5 92 89l92-56.5z" fill={FIXED.card} stroke="#C9BB9C" strokeWidth={0.7} />
      <Seal y={76} cracked={false} />
    </>
  );
}

function Opened() {
  return (
    <>
      <Path d="M0 52 92 110 184 52v98H0z" fill="#EDE0C2" stroke="#C9BB9C" strokeWidth={0.7} />
      <Path d="M0 150 92 98l92 52z" fill="#F3E8CF" stroke="#C9BB9C" strokeWidth={0.7} />
      <Seal y={108} cracked />
    </>
  );
}

interface Props {
  readonly width: number;
  readonly open: boolean;
  /** Written on the envelope while it is sealed, and on the letter once it is open. */
  readonly words: string;
  /** How far the open letter has come out, from 0 to 1. */
  readonly risen?: SharedValue<number>;
}

/** Its height is 150/184 of its width, open or sealed, so that one can be laid over the other. */
export function Envelope({ width, open, words, risen }: Props) {
  const unit = width / ART.width;
  const height = ART.height * unit;
  const fontSize = (words.length > 38 ? 14 : 16) * unit;
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - (risen?.get() ?? 1)) * 44 * unit }] }));
  const writing = (top: number) => (
    <View style={[styles.words, { top: top * unit, height: 48 * unit, paddingHorizontal: (open ? 6 : 16) * unit }]}>
      <Text maxFontSizeMultiplier={1} numberOfLines={2} style={[styles.hand, { fontSize, lineHeight: fontSize * 1.3 }]}>
        {words}
      </Text>
    </View>
  );
  return (
    <View style={{ width, height }}>
      <View style={[styles.back, { top: (open ? 52 : ART.top) * unit }]} />
      {open && (
        <Animated.View style={[styles.letter, { top: 8 * unit, width: 164 * unit, height: 98 * unit }, rising]}>
          {writing(6)}
        </Animated.View>
      )}
      <View aria-hidden>
        <Svg width={width} height={height} viewBox={`0 0 ${ART.width} ${ART.height}`}>
          {open ? <Opened /> : <Sealed />}
        </Svg>
      </View>
      {!open && writing(99)}
    </View>
  );
}

const styles = StyleSheet.create({
  back: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 2,
    backgroundColor: '#D2C19C',
    boxShadow: '1px 3px 7px rgba(16, 10, 4, 0.35)',
  },
  letter: {
    position: 'absolute',
    alignSelf: 'center',
    backgroundColor: FIXED.card,
    boxShadow: '0 1px 2px rgba(16, 10, 4, 0.35)',
  },
  words: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  hand: { fontFamily: FONTS.serifItalic, color: FIXED.ink, textAlign: 'center' },
});
