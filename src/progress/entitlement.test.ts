import { confirmedEntitlement, entitlementSchema, NO_ENTITLEMENT, rightsOf, withUnconfirmed } from './entitlement';

const at = (date) => Date.parse(`${date}T00:00:00Z`);
const NOTHING = { premium: { isActive: false, expirationDate: null }, season1: { isActive: false } } as const;
const SEASON = { ...NOTHING, season1: { isActive: true } };
const planUntil = (date, estimated = false) => ({
  ...NOTHING,
  premium: { isActive: true as const, expirationDate: `${date}T00:00:00.000Z`, estimated },
});

const subscriber = confirmedEntitlement(planUntil('2027-02-01'), at('2027-01-01'));
const owner = confirmedEntitlement(SEASON, at('2027-01-01'));

test('a free player has no rights, and either purchase removes ads', () => {
  expect(
    [NO_ENTITLEMENT, subscriber, owner].map((held) => rightsOf(entitlementSchema.parse(held), at('2027-01-02'))),
  ).toEqual([
    { premium: false, seasonOne: false, adFree: false },
    { premium: true, seasonOne: false, adFree: true },
    { premium: false, seasonOne: true, adFree: true },
  ]);
});

test('without word from the store, a subscription lasts seven days past its expiry and the season for ever', () => {
  expect(rightsOf(subscriber, at('2027-02-08')).premium).toBe(true);
  expect(rightsOf(subscriber, at('2027-02-08') + 1).premium).toBe(false);
  expect(rightsOf(owner, at('2037-01-01')).seasonOne).toBe(true);
});

test('a confirmed refund ends a subscription at once, with no grace', () => {
  expect(rightsOf(confirmedEntitlement(NOTHING, at('2027-01-02')), at('2027-01-02')).premium).toBe(false);
});

test('an unconfirmed list grants and never revokes', () => {
  expect(withUnconfirmed(subscriber, NOTHING)).toEqual(subscriber);
  expect(withUnconfirmed(subscriber, planUntil('2027-01-15'))).toEqual(subscriber);
  expect(rightsOf(withUnconfirmed(owner, planUntil('2027-02-01', true)), at('2027-01-02'))).toMatchObject({
    premium: true,
    seasonOne: true,
  });
});

test("unconfirmed, the store's own expiry renews a subscription and an estimate does not", () => {
  expect(withUnconfirmed(subscriber, planUntil('2027-03-01')).subscriptionExpiresAt).toMatch(/^2027-03-01/);
  expect(withUnconfirmed(subscriber, planUntil('2027-03-01', true))).toEqual(subscriber);
});
