import { useStore } from 'zustand';
import { PRODUCT_IDS } from '../../src/services/purchases';
import { services } from '../dev-services';
import { PRODUCT_NAMES } from '../stand-ins/purchases';
import { Key, Section } from './parts';

const { purchases, ads, telemetry, links } = services;

const CONNECTIONS = ['online', 'slow', 'offline'] as const;
const SUPPLIES = [
  ['fills', 'Ad loads'],
  ['no-ad', 'No ad'],
  ['hangs', 'Ad hangs'],
] as const;

function Purchases() {
  const { subscription, season1, pending, connection, signedIn } = useStore(purchases.view);
  const held = [
    ...(subscription ? [PRODUCT_NAMES[subscription.productId]] : []),
    ...(season1 ? [PRODUCT_NAMES.season1] : []),
    ...pending.map((productId) => `${PRODUCT_NAMES[productId]} (pending)`),
  ].join(', ');
  const unrestored = held && !signedIn ? ' Not yet restored on this phone.' : '';
  return (
    <Section title="Store" status={`The account holds: ${held || 'nothing'}.${unrestored}`}>
      {PRODUCT_IDS.map((id) => (
        <Key
          key={id}
          testID={`dev-give-${id}`}
          label={`Give ${PRODUCT_NAMES[id]}`}
          onPress={() => purchases.give(id)}
        />
      ))}
      {pending.length > 0 && <Key testID="dev-approve" label="Approve" onPress={purchases.approvePending} />}
      {pending.length > 0 && <Key testID="dev-decline" label="Decline" onPress={purchases.declinePending} />}
      <Key testID="dev-lapse" label="Lapse" onPress={purchases.lapse} />
      <Key testID="dev-refund" label="Refund all" onPress={purchases.refund} />
      {CONNECTIONS.map((choice) => (
        <Key
          key={choice}
          testID={`dev-store-${choice}`}
          label={`Store ${choice}`}
          on={connection === choice}
          onPress={() => purchases.setConnection(choice)}
        />
      ))}
    </Section>
  );
}

function Ads() {
  const { supply, privacyOptionsRequired, started, shown } = useStore(ads.view);
  return (
    <Section title="Ads" status={started ? `Ads shown since launch: ${shown}.` : 'The ad SDK has not been started.'}>
      {SUPPLIES.map(([choice, label]) => (
        <Key
          key={choice}
          testID={`dev-ads-${choice}`}
          label={label}
          on={supply === choice}
          onPress={() => ads.configure({ supply: choice })}
        />
      ))}
      <Key
        testID="dev-ads-consent"
        label="Consent law applies"
        on={privacyOptionsRequired}
        onPress={() => ads.configure({ privacyOptionsRequired: !privacyOptionsRequired })}
      />
    </Section>
  );
}

function Telemetry() {
  const { sharing, sent } = useStore(telemetry.view);
  const names = sent.map(({ name }) => name).join(', ');
  function crashStore() {
    links.breakNextLaunch();
    location.assign('/store');
  }
  return (
    <Section
      title="Telemetry"
      status={`Sharing is ${sharing ? 'on' : 'off'}. Sent since launch: ${names || 'nothing'}.`}
    >
      <Key testID="dev-crash" label="Crash the Store screen" onPress={crashStore} />
    </Section>
  );
}

export function ShopSection() {
  return (
    <>
      <Purchases />
      <Ads />
      <Telemetry />
    </>
  );
}
