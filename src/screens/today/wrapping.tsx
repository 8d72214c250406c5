import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const TOOTH = 7;
const SLOPE = 18;

/** The brown paper that the day's picture came in, cut with pinking shears. It lies at the foot of its parent. */
export function Wrapping({ width, height }: { readonly width: number; readonly height: number }) {
  const teeth = Math.ceil(width / TOOTH);
  const rise = SLOPE / teeth;
  const top = `l${TOOTH / 2} ${-2 - rise}l${TOOTH / 2} 2`.repeat(teeth);
  const bottom = `l${-TOOTH / 2} ${2 + rise}l${-TOOTH / 2} -2`.repeat(teeth);
  return (
    <View aria-hidden style={{ position: 'absolute', left: 0, bottom: 0 }}>
      <Svg width={width} height={height}>
        <Path d={`M0 ${SLOPE + 2}${top}V${height - SLOPE - 2}${bottom}z`} fill={useTheme().wrapping} />
      </Svg>
    </View>
  );
}
