import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { chapterIdOf } from '../../catalogue/ids';
import { usePictures } from '../../services/library';
import { useToday } from '../../state/player-context';
import { Stamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { useFontScale, useTheme } from '../../ui/theme';
import { FIXED, FONTS } from '../../ui/tokens';

const FIRST_CHAPTER = chapterIdOf(1, 1);
const STAMP = { width: 64, height: 78 };

function Thumbnail({ chapterId }: { readonly chapterId: string }) {
  return <Image source={usePictures(chapterId).thumbnail} alt="" style={styles.fill} />;
}

/** Only pictures that the player has already seen, so that the Store spoils nothing. */
function Stamps() {
  const { chapterId } = useToday().daily;
  return (
    <View aria-hidden style={styles.stamps}>
      <Stamp size={STAMP} style={styles.under}>
        {chapterId === FIRST_CHAPTER ? (
          <View style={[styles.fill, styles.freepost]}>
            <Text variant="capitals" maxFontSizeMultiplier={1} style={styles.freepostText}>
              Free
            </Text>
          </View>
        ) : (
          <Thumbnail chapterId={FIRST_CHAPTER} />
        )}
      </Stamp>
      <Stamp size={STAMP} style={styles.over}>
        <Thumbnail chapterId={chapterId} />
      </Stamp>
    </View>
  );
}

export function Masthead() {
  const { ink } = useTheme();
  const roomForStamps = useWindowDimensions().width >= 150 + 222 * useFontScale();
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
        {roomForStamps && <Stamps />}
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
  stamps: { width: 102, height: 104 },
  under: { position: 'absolute', left: 6, top: 2, transform: [{ rotate: '-7deg' }] },
  over: { position: 'absolute', right: 0, bottom: 0, transform: [{ rotate: '5deg' }] },
  fill: { flex: 1 },
  freepost: { backgroundColor: FIXED.wax, paddingLeft: 5, paddingTop: 1 },
  freepostText: { color: FIXED.card },
});
