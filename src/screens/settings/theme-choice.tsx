import { StyleSheet, View } from 'react-native';
import { useActions, useSettings } from '../../state/player-context';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const THEMES = [
  ['system', 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
] as const;

export function ThemeChoice() {
  const { ink, line } = useTheme();
  const current = useSettings().theme;
  const { changeSettings } = useActions();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.choices}>
      {THEMES.map(([theme, label]) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === current}
          style={[
            styles.choice,
            theme === current ? { backgroundColor: ink, borderColor: ink } : { borderColor: line },
          ]}
          onPress={() => changeSettings({ theme })}
        >
          <Text variant="control" colour={theme === current ? 'paper' : 'ink'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  choice: { justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderRadius: SIZE.radius },
});
