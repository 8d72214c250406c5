import { StyleSheet, View } from 'react-native';
import { TEXT_SIZES } from '../progress/settings';
import { useActions, useSettings } from '../state/player-context';
import { Text } from './text';
import { useTheme } from './theme';
import { SIZE } from './tokens';
import { Touchable } from './touchable';

/** Steps the size of letters, which the system's text size then multiplies. */
export function TextSizeStepper() {
  const { line, rule } = useTheme();
  const { changeSettings } = useActions();
  const step = TEXT_SIZES.indexOf(useSettings().textSize);

  function key(by: -1 | 1, label: string, glyphs: string, fontSize: number) {
    const textSize = TEXT_SIZES[step + by];
    return (
      <Touchable
        aria-label={label}
        disabled={!textSize}
        style={[styles.key, !textSize && styles.spent]}
        onPress={() => changeSettings({ textSize })}
      >
        <Text variant="row" maxFontSizeMultiplier={1.2} style={{ fontSize }}>
          {glyphs}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, { borderColor: line }]}>
      {key(-1, 'Smaller text', 'A\u2009−', 15)}
      <View style={[styles.divider, { backgroundColor: rule }]} />
      {key(1, 'Larger text', 'A\u2009+', 21)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: SIZE.radius },
  key: { width: 53, alignItems: 'center', justifyContent: 'center' },
  spent: { opacity: 0.35 },
  divider: { width: 1, height: 22 },
});
