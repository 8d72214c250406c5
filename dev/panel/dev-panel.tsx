import { usePathname } from 'expo-router';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Sheet } from '../../src/ui/sheet';
import { Text } from '../../src/ui/text';
import { useTheme } from '../../src/ui/theme';
import { SIZE } from '../../src/ui/tokens';
import { services } from '../dev-services';
import { CloudSection } from './cloud-section';
import { PhoneSection } from './phone-section';
import { ShopSection } from './shop-section';

export const STATUS_BAR_HEIGHT = 24;

/** Two tags where a phone has its status bar, and the sheet behind the second. A board or a letter hides them. */
export function DevPanel() {
  const [open, setOpen] = useState(false);
  const { well } = useTheme();
  const absorbed = /^\/(board|read)\//.test(usePathname());
  const tag = (label: string, testID: string, onPress: () => void) => (
    <Pressable role="button" testID={testID} style={[styles.tag, { backgroundColor: well }]} onPress={onPress}>
      <Text variant="tab" colour="soft">
        {label}
      </Text>
    </Pressable>
  );
  if (absorbed) return null;
  return (
    <View role="complementary" aria-label="Developer tools" style={styles.tags}>
      {tag('Next day', 'dev-next-day', () => services.clock.shiftDays(1))}
      {tag('Dev panel', 'dev-open', () => setOpen(true))}
      <Sheet visible={open} title="Dev panel" onClose={() => setOpen(false)}>
        <ShopSection />
        <CloudSection />
        <PhoneSection />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { position: 'absolute', top: 0, alignSelf: 'center', flexDirection: 'row', gap: 4 },
  tag: {
    height: STATUS_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderBottomLeftRadius: SIZE.radius,
    borderBottomRightRadius: SIZE.radius,
  },
});
