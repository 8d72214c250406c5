import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { chapterIdOf } from '../../catalogue/ids';
import { usePictures } from '../../services/library';
import { useToday } from '../../state/player-context';
import { Stamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { useFontScale, useTheme } from '../../ui/theme';
import { FONTS, SIZE } from '../../ui/tokens';

const FIRST_CHAPTER = chapterIdOf(1, 1);
/** In points: the title's first line at the default text size, and the range of widths that suits the stamps. */
const TITLE_WIDTH = 230;
const STAMPS_WIDTH = { least: 80, most: 160 };

/** The first picture and today's, so that the Store spoils nothing. On the first day one is a detail of the other. */
function Stamps({ width }: { readonly width: number }) {
  const { chapterId } = useToday().daily;
  const size = { width: Math.round(width * 0.6), height: Math.round(width * 0.73) };
  return (
    <View aria-hidden style={{ width, height: width * 0.96 }}>
      <Stamp size={size} style={styles.under}>
        <View style={styles.fill}>
          <Image
            source={usePictures(FIRST_CHAPTER).thumbnail}
            accessibilityLabel=""
            style={chapterId === FIRST_CHAPTER ? styles.detail : styles.fill}
          />
        </View>
      </Stamp>
      <Stamp size={size} style={styles.over}>
        <Image source={usePictures(chapterId).thumbnail} accessibilityLabel="" style={styles.fill} />
      </Stamp>
    </View>
  );
}

export function Masthead() {
  const { ink } = useTheme();
  const room = Math.min(useWindowDimensions().width, SIZE.column) - 2 * SIZE.margin - TITLE_WIDTH * useFontScale();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="title" level={1}>
            The story is free.{'\n'}
            <Text variant="title" style={styles.italic}>
              Always.
            </Text>
          </Text>
          <Text>Every letter of every season is yours to read, one a day.</Text>
        </View>
        {room >= STAMPS_WIDTH.least && <Stamps width={Math.min(room, STAMPS_WIDTH.most)} />}
      </View>
      <View style={[styles.doubleRule, { borderColor: ink }]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 4 },
  italic: { fontFamily: FONTS.serifItalic },
  doubleRule: { height: 4, marginTop: 16, borderTopWidth: 1, borderBottomWidth: 1 },
  under: { position: 'absolute', left: 6, top: 2, transform: [{ rotate: '-7deg' }] },
  over: { position: 'absolute', right: 0, bottom: 0, transform: [{ rotate: '5deg' }] },
  fill: { flex: 1, overflow: 'hidden' },
  detail: { position: 'absolute', left: '-15%', top: '-45%', width: '190%', height: '190%' },
});
