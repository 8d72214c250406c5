import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<Id> {
  readonly tabs: readonly { readonly id: Id; readonly label: string }[];
  readonly current: Id;
  readonly onChoose: (id: Id) => void;
}

const PEEK = 96;

/** A ruled row of tabs. If they overflow it scrolls sideways, and opens with the current one in view. */
export function UnderlineTabs<Id extends string>({ tabs, current, onChoose }: Props<Id>) {
  const { ink, rule } = useTheme();
  const scroller = useRef<ScrollView>(null);
  return (
    <View style={[styles.rule, { borderColor: rule }]}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ id, label }) => {
            const chosen = id === current;
            return (
              <Touchable
                key={id}
                role="tab"
                aria-selected={chosen}
                style={[styles.tab, chosen && { borderColor: ink }]}
                onPress={() => onChoose(id)}
                onLayout={({ nativeEvent: { layout } }) => {
                  if (chosen) scroller.current?.scrollTo({ x: Math.max(0, layout.x - PEEK), animated: false });
                }}
              >
                <Text variant={chosen ? 'control' : 'body'} colour={chosen ? 'ink' : 'soft'}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', gap: 24 },
  tab: { justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
});
