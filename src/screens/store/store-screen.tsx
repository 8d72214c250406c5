import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Season } from '../../catalogue/schema';
import { useCatalogue } from '../../services/library';
import type { ProductId } from '../../services/purchases';
import { useRights } from '../../state/player-context';
import type { Attempt } from '../../state/shop/shop';
import { useShop } from '../../state/shop/shop-context';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Rule } from '../../ui/rule';
import { Text } from '../../ui/text';
import { Masthead } from './masthead';
import { Held, Notice, Offer } from './offer';
import { PriceStamp } from './price-stamp';
import { SmallPrint } from './small-print';

const ATTEMPT_NOTICES: Record<Attempt['status'], string | null> = {
  buying: null,
  pending: 'Waiting for the payment to be approved. This unlocks by itself when it is.',
  unconfirmed: 'The store has not confirmed this purchase yet. It unlocks by itself, or with Restore Purchases.',
  unavailable: 'Store unavailable. Check your connection and try again.',
  failed: 'The purchase did not go through. Check your store account’s payment method and try again.',
};

function AttemptNotice({ productIds }: { readonly productIds: readonly ProductId[] }) {
  const attempt = useStore(useShop().store, (state) => state.attempt);
  const notice = attempt && productIds.includes(attempt.productId) ? ATTEMPT_NOTICES[attempt.status] : null;
  return notice && <Notice>{notice}</Notice>;
}

function Subscribed() {
  const shop = useShop();
  const [opened, setOpened] = useState(true);
  return (
    <>
      <Held>You are subscribed. Thank you.</Held>
      <Button
        kind="outline"
        label="Manage subscription"
        onPress={() => void shop.manageSubscription().then(setOpened)}
      />
      {!opened && <Notice>The store would not open. Subscriptions are under your account in its own app.</Notice>}
    </>
  );
}

function Subscription() {
  const { premium } = useRights();
  return (
    <Offer
      title="Read ahead"
      kind="Subscription"
      rights={['Go on to the next letter without waiting', 'The full archive of every released season', 'No ads']}
    >
      {premium ? (
        <Subscribed />
      ) : (
        <View style={styles.stamps}>
          <PriceStamp productId="monthly" label="Subscribe monthly" />
          <PriceStamp productId="annual" label="Subscribe annually" />
        </View>
      )}
      <AttemptNotice productIds={['monthly', 'annual']} />
    </Offer>
  );
}

function FirstSeason({ season: { name, chapters } }: { readonly season: Season }) {
  const { seasonOne } = useRights();
  return (
    <Offer
      title={`Keep ${name}`}
      kind="Pay once"
      rights={[`All ${chapters.length} letters and jigsaws, open now`, 'No ads, permanently']}
    >
      {seasonOne ? (
        <Held>{`${name} is yours to keep.`}</Held>
      ) : (
        <View style={styles.stamps}>
          <PriceStamp productId="season1" label={`Buy ${name}`} />
        </View>
      )}
      <AttemptNotice productIds={['season1']} />
    </Offer>
  );
}

function Offline({ onRetry }: { readonly onRetry: () => void }) {
  return (
    <>
      <View style={styles.offline}>
        <View role="status" style={styles.offlineWords}>
          <Text variant="control" colour="wax">
            Store unavailable offline
          </Text>
          <Text variant="secondary">The story, and anything you own, still works.</Text>
        </View>
        <Button kind="outline" label="Try again" onPress={onRetry} />
      </View>
      <Rule />
    </>
  );
}

export function StoreScreen() {
  const shop = useShop();
  const offline = useStore(shop.store, ({ offers }) => offers.kind === 'unavailable');
  const [season] = useCatalogue().seasons;
  const refresh = useCallback(() => void shop.refresh(), [shop]);
  useFocusEffect(refresh);
  return (
    <Page>
      <Masthead />
      {offline && <Offline onRetry={refresh} />}
      <Subscription />
      <Rule />
      {season && <FirstSeason season={season} />}
      <SmallPrint />
    </Page>
  );
}

const styles = StyleSheet.create({
  stamps: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  offline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, paddingVertical: 12 },
  offlineWords: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
