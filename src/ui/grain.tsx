import { Image, StyleSheet, View } from 'react-native';
import grain from './assets/grain.png';

/** Paper tooth. Put it first inside a surface. */
export function Grain() {
  return (
    <View aria-hidden style={styles.cover}>
      <Image source={grain} resizeMode="repeat" style={styles.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { width: '100%', height: '100%' },
});
