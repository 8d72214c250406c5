import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { useRestore } from '../../state/shop/shop-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Notice } from './offer';

/** Restoring, the two links and the renewal terms, all of which Apple and Google require beside the prices. */
export function SmallPrint() {
  const { links } = useServices();
  const { wax } = useTheme();
  const { restore, busy, message } = useRestore();
  const [unopened, setUnopened] = useState<string | null>(null);

  const link = (label: string, name: string, address: string) => (
    <Touchable
      role="link"
      aria-label={name}
      style={styles.link}
      onPress={() => void Linking.openURL(address).catch(() => setUnopened(address))}
    >
      <Text colour="soft" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.column}>
      <View style={[styles.row, styles.spread]}>
        <Button kind="quiet" icon="replay" label="Restore Purchases" colour={wax} disabled={busy} onPress={restore} />
        <View style={styles.row}>
          {link('Terms', 'Terms of use', links.terms)}
          {link('Privacy', 'Privacy policy', links.privacy)}
        </View>
      </View>
      {message && <Notice>{message}</Notice>}
      {unopened && <Notice>{`No browser would open. The page is at ${unopened}`}</Notice>}
      <Text variant="secondary" colour="soft">
        Subscriptions are optional and renew at the price shown unless cancelled in your store account at least 24 hours
        before the period ends. No purchase changes your streak or the daily schedule.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6, marginTop: -8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  spread: { justifyContent: 'space-between' },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
