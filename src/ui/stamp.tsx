import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED } from './tokens';

const HOLE_RADIUS = 1.7;
const HOLE_PITCH = 6.4;

interface Size {
  readonly width: number;
  readonly height: number;
}

function perforatedOutline({ width, height }: Size): string {
  const side = (length: number, dx: number, dy: number) => {
    const holes = Math.max(1, Math.round(length / HOLE_PITCH));
    const tooth = (length / holes - 2 * HOLE_RADIUS) / 2;
    const run = `l${dx * tooth} ${dy * tooth}`;
    const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${2 * HOLE_RADIUS * dx} ${2 * HOLE_RADIUS * dy}`;
    return `${run}${hole}${run}`.repeat(holes);
  };
  return `M0 0${side(width, 1, 0)}${side(height, 0, 1)}${side(width, -1, 0)}${side(height, 0, -1)}z`;
}

interface Props {
  /** Without a size, the stamp fits its contents and its style. */
  readonly size?: Size;
  readonly colour?: string;
  /** Leaves out the shadow. */
  readonly flat?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A postage stamp: a perforated margin around its contents. */
export function Stamp({ size, colour = FIXED.card, flat = false, style, children }: Props) {
  const [measured, setMeasured] = useState<Size>();
  const box = size ?? measured;
  const outline = box && perforatedOutline(box);
  return (
    <View
      style={[styles.stamp, size, style]}
      onLayout={size ? undefined : ({ nativeEvent }) => setMeasured(nativeEvent.layout)}
    >
      {box && (
        <View aria-hidden style={styles.paper}>
          <Svg width={box.width + 1} height={box.height + 2}>
            {!flat && <Path d={outline} fill="#100A04" opacity={0.22} transform="translate(0.4 1.2)" />}
            <Path d={outline} fill={colour} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { padding: 5 },
  paper: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
