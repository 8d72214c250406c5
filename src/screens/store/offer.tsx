import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useFontScale, useTheme } from '../../ui/theme';
import { TYPE } from '../../ui/tokens';

interface Props {
  readonly title: string;
  readonly kind: string;
  readonly rights: readonly string[];
  readonly children: ReactNode;
}

/** What a purchase is and gives, above the means of buying it. */
export function Offer({ title, kind, rights, children }: Props) {
  const { wax } = useTheme();
  const firstLine = { height: TYPE.body.lineHeight * useFontScale() };
  return (
    <View style={styles.offer}>
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <Text variant="capitals" colour="wax">
            {kind}
          </Text>
        </View>
        <View role="list" style={styles.rights}>
          {rights.map((right) => (
            <View key={right} role="listitem" style={styles.right}>
              <View style={[styles.tick, firstLine]}>
                <Icon name="check" size={17} colour={wax} />
              </View>
              <Text style={styles.wraps}>{right}</Text>
            </View>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A result, spoken as well as shown: VoiceOver does not watch live regions. */
export function Notice({ children }: { readonly children: string }) {
  const { wax } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="status" variant="secondary" style={[styles.notice, { borderColor: wax }]}>
      {children}
    </Text>
  );
}

export function Held({ children }: { readonly children: string }) {
  const { wax } = useTheme();
  return (
    <View role="status" style={styles.held}>
      <Icon name="checked" filled size={26} colour={wax} />
      <Text variant="question" style={styles.wraps}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingTop: 12, paddingBottom: 16, gap: 12 },
  words: { gap: 4 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  rights: { gap: 3 },
  right: { flexDirection: 'row', gap: 8 },
  tick: { justifyContent: 'center' },
  wraps: { flex: 1 },
  notice: { borderLeftWidth: 2, paddingLeft: 10 },
  held: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
