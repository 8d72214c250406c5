import { StyleSheet, View } from 'react-native';

/** In points. */
export const RIM = 4;

/** A wooden frame around its parent, which it overlaps by a hair to hide the soft edge of a scaled picture. */
export function Rim({ zoom = 1 }: { readonly zoom?: number }) {
  const width = RIM * zoom;
  return (
    <View
      style={[
        styles.rim,
        { inset: -width, borderWidth: width + 0.5, borderRadius: width / 2 },
        zoom === 1 && styles.shadow,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  rim: {
    position: 'absolute',
    pointerEvents: 'none',
    borderTopColor: '#DDB97F',
    borderLeftColor: '#CFA86C',
    borderRightColor: '#B98F55',
    borderBottomColor: '#A97F48',
  },
  shadow: { boxShadow: '0 1px 3px rgba(16, 10, 4, 0.5)' },
});
