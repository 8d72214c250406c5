import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grain } from './grain';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { FONTS, SIZE } from './tokens';
import { Touchable } from './touchable';

export const TABS = [
  { name: 'index', label: 'Today', icon: 'letter' },
  { name: 'archive', label: 'Archive', icon: 'books' },
  { name: 'store', label: 'Store', icon: 'store' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { paper, rule, wax, soft } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { backgroundColor: paper, borderColor: rule, paddingBottom: bottom }]}>
      <Grain />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const current = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={icon} size={25} colour={current ? wax : soft} filled={current} />
              <Text
                variant="tab"
                colour={current ? 'wax' : 'soft'}
                maxFontSizeMultiplier={1.4}
                style={current && styles.current}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.column, paddingHorizontal: 8 },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 5 },
  current: { fontFamily: FONTS.sansSemiBold },
});
