import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/ui/button';
import { Sheet } from '../../src/ui/sheet';
import { Text } from '../../src/ui/text';
import { useTheme } from '../../src/ui/theme';
import { services } from '../dev-services';
import { PRODUCT_NAMES, SAMPLE_PRICES } from '../stand-ins/purchases';
import { Key, Section } from './parts';

const { purchases, ads } = services;
const AD_MS = 3000;

function PaymentSheet() {
  const { sheet } = useStore(purchases.view);
  if (!sheet) return null;
  const { productId, answer } = sheet;
  return (
    <Sheet visible title="Stand-in store" onClose={() => answer('cancelled')}>
      <Section title={PRODUCT_NAMES[productId]} status="A phone shows its own payment sheet here. Nothing is charged.">
        <Key testID="dev-pay" label={`Pay ${SAMPLE_PRICES[productId]}`} onPress={() => answer('purchased')} />
        <Key testID="dev-ask-to-buy" label="Ask for approval" onPress={() => answer('pending')} />
        <Key testID="dev-card-refused" label="Refuse the card" onPress={() => answer('failed')} />
      </Section>
    </Sheet>
  );
}

function SubscriptionsPage() {
  const { managing, subscription } = useStore(purchases.view);
  return (
    <Sheet visible={managing} title="Stand-in store" onClose={() => purchases.view.setState({ managing: false })}>
      <Section title="Subscriptions" status={subscription ? PRODUCT_NAMES[subscription.productId] : 'None.'}>
        {subscription && <Key label="End it now" onPress={purchases.lapse} />}
      </Section>
    </Sheet>
  );
}

function PrivacyForm() {
  const { askingPrivacy } = useStore(ads.view);
  return (
    <Sheet
      visible={askingPrivacy}
      title="Stand-in consent form"
      onClose={() => ads.view.setState({ askingPrivacy: false })}
    >
      <Text>A phone shows Google’s privacy options here.</Text>
    </Sheet>
  );
}

function Interstitial() {
  const { close } = useStore(ads.view);
  const { well } = useTheme();
  useEffect(() => (close ? services.clock.after(AD_MS, close) : undefined), [close]);
  if (!close) return null;
  return (
    <Modal aria-label="Advertisement" onRequestClose={close}>
      <View testID="dev-ad" style={[styles.ad, { backgroundColor: well }]}>
        <Text variant="title">Stand-in ad</Text>
        <Text>It closes by itself in three seconds.</Text>
        <Button testID="dev-ad-close" kind="outline" label="Close ad" onPress={close} />
      </View>
    </Modal>
  );
}

/** What the store and the ad SDK draw over the app on a phone. */
export function ShopOverlays() {
  return (
    <>
      <PaymentSheet />
      <SubscriptionsPage />
      <PrivacyForm />
      <Interstitial />
    </>
  );
}

const styles = StyleSheet.create({ ad: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 } });
