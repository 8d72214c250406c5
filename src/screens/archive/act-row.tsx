import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { ActHeading } from './rows';

export function ActRow({ heading, onPress }: { readonly heading: ActHeading; readonly onPress: () => void }) {
  const { number, act, question, open, total, expanded } = heading;
  return (
    <Touchable testID={`archive-act-${number}`} aria-expanded={expanded} style={styles.row} onPress={onPress}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text variant="capitals" colour={act ? 'wax' : 'soft'}>
            Act {number}
            {act && ` · ${act.month}`}
          </Text>
          {act && <Text variant="heading">{act.title}</Text>}
        </View>
        <Text variant="secondary" colour="soft" maxFontSizeMultiplier={1.4}>
          {open} of {total}
        </Text>
        <Icon name={expanded ? 'up' : 'down'} size={20} />
      </View>
      {expanded && question && (
        <Text variant="question" colour="soft">
          {question}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, gap: 2 },
});
