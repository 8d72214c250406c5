import { useState } from 'react';
import { useSyncStatus } from '../../src/state/player-context';
import { device, services } from '../dev-services';
import type { CloudSwitches } from '../stand-ins/cloud';
import { Key, Section } from './parts';

const { cloud } = services;
const otherDevice = device === 'tablet' ? 'phone' : 'tablet';

export function CloudSection() {
  const { kind } = useSyncStatus();
  const [switches, setSwitches] = useState(cloud.switches);
  const key = (name: keyof CloudSwitches, label: string, testID: string) => (
    <Key
      label={label}
      testID={testID}
      on={switches[name]}
      onPress={() => {
        cloud.flip({ [name]: !switches[name] });
        setSwitches(cloud.switches());
      }}
    />
  );
  return (
    <Section title="Cloud" status={`Status: ${kind}. Every window of this browser is on one account.`}>
      <Key
        label="Open a second device"
        onPress={() => window.open(`/?device=${otherDevice}`, otherDevice, 'width=390,height=844')}
      />
      {key('signedOut', 'Signed out', 'dev-cloud-signed-out')}
      {key('late', 'Late', 'dev-cloud-late')}
      {key('overQuota', 'Over quota', 'dev-cloud-over-quota')}
    </Section>
  );
}
