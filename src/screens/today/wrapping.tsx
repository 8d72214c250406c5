import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const TOOTH = 7;
const BITE = 2;
const SLOPE = 18;

function pinked(dx: number, dy: number): string {
  const length = Math.hypot(dx, dy);
  const teeth = Math.ceil(length / TOOTH);
  const half = (side: number) =>
    `l${dx / teeth / 2 + (side * BITE * dy) / length} ${dy / teeth / 2 - (side * BITE * dx) / length}`;
  return (half(1) + half(-1)).repeat(teeth);
}

/** The brown paper that the day's picture came in, cut with pinking shears. It lies at the foot of its parent. */
export function Wrapping({ width, height }: { readonly width: number; readonly height: number }) {
  const endsOnScreen = width < useWindowDimensions().width - SLOPE;
  const lean = endsOnScreen ? SLOPE : 0;
  const length = width - 2 * lean;
  const edges = pinked(length, -SLOPE) + pinked(lean, height - SLOPE - 2 * BITE) + pinked(-length - lean, SLOPE);
  return (
    <View aria-hidden style={{ position: 'absolute', left: 0, bottom: 0 }}>
      <Svg width={width} height={height}>
        <Path d={`M0 ${SLOPE + BITE}${edges}z`} fill={useTheme().wrapping} />
      </Svg>
    </View>
  );
}
