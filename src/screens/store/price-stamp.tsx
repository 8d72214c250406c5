import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ProductId } from '../../services/purchases';
import { isBusy, type ShopState } from '../../state/shop/shop';
import { useShop } from '../../state/shop/shop-context';
import { Stamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { useFontScale, useTheme } from '../../ui/theme';
import { FIXED } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const DESIGNS: Record<ProductId, { readonly face: string; readonly period: string }> = {
  monthly: { face: '#CCDDD6', period: 'a month' },
  annual: { face: '#CCDDD6', period: 'a year' },
  season1: { face: '#F0D7A5', period: 'once' },
};

function priceOf(
  { offers, attempt, pending }: ShopState,
  productId: ProductId,
): { price: string } | { instead: string } {
  if (attempt?.status === 'buying' && attempt.productId === productId) return { instead: 'One moment…' };
  if (pending.includes(productId)) return { instead: 'Awaiting approval' };
  if (offers.kind === 'loading') return { instead: 'Fetching price…' };
  const price = offers.kind === 'offers' ? offers.prices[productId] : undefined;
  return price ? { price } : { instead: 'Unavailable' };
}

/** Buys one product, at the store's own price. */
export function PriceStamp({ productId, label }: { readonly productId: ProductId; readonly label: string }) {
  const shop = useShop();
  const state = useStore(shop.store);
  const colours = useTheme();
  const { face, period } = DESIGNS[productId];
  const value = priceOf(state, productId);
  // Play would bill for both plans if a second were bought while the first awaits payment.
  const planPending = productId !== 'season1' && state.pending.some((id) => id !== 'season1');
  const onSale = 'price' in value && !planPending;
  const ink = { color: onSale ? FIXED.ink : colours.soft };
  return (
    <Touchable
      testID={`buy-${productId}`}
      aria-label={`${label}, ${'price' in value ? `${value.price} ${period}` : value.instead}`}
      disabled={!onSale || isBusy(state)}
      onPress={() => void shop.buy(productId)}
      style={[styles.target, { flexBasis: 158 * useFontScale() }]}
    >
      <Stamp flat={!onSale} colour={onSale ? FIXED.card : colours.well} style={styles.stamp}>
        <View style={[styles.face, onSale && { backgroundColor: face }]}>
          <View style={[styles.frame, { borderColor: `${ink.color}66` }]}>
            <Text variant="control" style={[styles.centred, ink]}>
              {label}
            </Text>
            {'price' in value ? (
              <Text variant="heading" maxFontSizeMultiplier={Infinity} style={[styles.centred, ink]}>
                {value.price}{' '}
                <Text variant="secondary" style={ink}>
                  {period}
                </Text>
              </Text>
            ) : (
              <Text variant="secondary" style={[styles.centred, styles.instead, ink]}>
                {value.instead}
              </Text>
            )}
          </View>
        </View>
      </Stamp>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexShrink: 1 },
  stamp: { flexGrow: 1 },
  face: { flexGrow: 1, padding: 2 },
  frame: { flexGrow: 1, justifyContent: 'center', borderWidth: 1, paddingHorizontal: 4, paddingVertical: 6 },
  centred: { textAlign: 'center' },
  instead: { lineHeight: 28 },
});
