import { Image } from 'expo-image';
import { Text as Inline, StyleSheet, View } from 'react-native';
import type { Chapter } from '../../catalogue/schema';
import { usePictures } from '../../services/library';
import { Icon } from '../../ui/icon';
import { playChapter, readChapter } from '../../ui/routes';
import { Stamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const STAMP = { width: 74, height: 90 };
const BLANK_STAMP = { width: 74, height: 40 };

function Thumbnail({ chapterId }: { readonly chapterId: string }) {
  return (
    <Stamp size={STAMP}>
      <Image
        source={usePictures(chapterId).thumbnail}
        recyclingKey={chapterId}
        accessibilityLabel=""
        style={styles.fill}
      />
    </Stamp>
  );
}

export function LetterRow({ chapter, unread }: { readonly chapter: Chapter; readonly unread: boolean }) {
  const { wax } = useTheme();
  const { id, index, title } = chapter;
  return (
    <View style={styles.pair}>
      <Touchable testID={`archive-read-${index}`} style={[styles.row, styles.fill]} onPress={() => readChapter(id)}>
        <Thumbnail chapterId={id} />
        <View style={styles.fill}>
          <Text variant="secondary" colour="soft">
            Letter {index}
            {unread && <Inline style={{ color: wax, fontFamily: FONTS.sansSemiBold }}> · Unread</Inline>}
          </Text>
          <Text variant="row" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </View>
      </Touchable>
      <Touchable
        testID={`archive-replay-${index}`}
        aria-label={`Replay the jigsaw of letter ${index}`}
        style={styles.action}
        onPress={() => playChapter(id)}
      >
        <Icon name="replay" size={24} />
        <Text variant="secondary" maxFontSizeMultiplier={1.2}>
          Replay
        </Text>
      </Touchable>
    </View>
  );
}

/** A chapter whose picture is on offer, and whose letter is still sealed. */
export function JigsawRow({ id, index }: { readonly id: string; readonly index: number }) {
  return (
    <Touchable testID={`archive-play-${index}`} style={styles.row} onPress={() => playChapter(id)}>
      <Thumbnail chapterId={id} />
      <View style={styles.fill}>
        <Text variant="secondary" colour="soft">
          Letter {index}
        </Text>
        <Text variant="question" maxFontSizeMultiplier={1.5}>
          Sealed until the picture is done
        </Text>
      </View>
      <View style={styles.action}>
        <Icon name="piece" size={24} />
        <Text variant="secondary" maxFontSizeMultiplier={1.2}>
          Play
        </Text>
      </View>
    </Touchable>
  );
}

export function LockedRow({ index, onPress }: { readonly index: number; readonly onPress: () => void }) {
  const { well, soft } = useTheme();
  return (
    <Touchable
      testID={`archive-locked-${index}`}
      aria-label={`Letter ${index}, locked`}
      style={styles.row}
      onPress={onPress}
    >
      <Stamp flat size={BLANK_STAMP} colour={well} style={styles.centred}>
        <Text variant="row" colour="soft" maxFontSizeMultiplier={1.3}>
          {index}
        </Text>
      </Stamp>
      <View style={styles.fill} />
      <View style={styles.action}>
        <Icon name="lock" size={20} colour={soft} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 5 },
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  action: { minWidth: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
