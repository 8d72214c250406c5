import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { Block } from '../../catalogue/schema';
import { useSettings } from '../../state/player-context';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Spans } from './spans';

/** Text at the player's chosen size. */
export function Prose({ style, children }: { readonly style?: TextStyle; readonly children: ReactNode }) {
  return (
    <Text variant="letter" style={[{ fontSize: useSettings().textSize }, style]}>
      {children}
    </Text>
  );
}

export function LetterBlock({ block }: { readonly block: Block }) {
  const { rule, wax } = useTheme();
  switch (block.kind) {
    case 'paragraph':
      return (
        <Prose>
          <Spans line={block.line} />
        </Prose>
      );
    case 'verse':
      return (
        <View style={[styles.verse, { borderColor: rule }]}>
          {block.stanzas.map((stanza, i) => (
            <Prose key={i}>
              <Spans line={stanza} italic />
            </Prose>
          ))}
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((item, i) => (
            <View key={i} role="listitem" style={styles.item}>
              <Prose style={{ ...styles.marker, color: wax }}>
                {block.start === null ? '•' : `${block.start + i}.`}
              </Prose>
              <Prose style={styles.itemText}>
                <Spans line={item} />
              </Prose>
            </View>
          ))}
        </View>
      );
    case 'pause':
      return <View role="separator" style={[styles.pause, { backgroundColor: wax }]} />;
  }
}

const styles = StyleSheet.create({
  verse: { gap: 12, marginLeft: 4, paddingLeft: 16, borderLeftWidth: 2 },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 10 },
  marker: { minWidth: 18, textAlign: 'right' },
  itemText: { flex: 1 },
  pause: { alignSelf: 'center', width: 44, height: 1, marginVertical: 10 },
});
