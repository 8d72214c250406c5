import { useServices } from '../../services/services';
import { useSyncStatus } from '../../state/player-context';
import type { SyncStatus } from '../../state/player-store';
import { dayAndMonth } from '../../ui/date-words';
import { Row } from '../../ui/setting-rows';

function describe(status: SyncStatus, utcOffset: number): string {
  switch (status.kind) {
    case 'backup':
      return 'Uses Android backup. If that is on, your progress is copied about once a day and comes back when you set up a new phone.';
    case 'signed-out':
      return 'Off: not signed in. Your progress is kept on this device.';
    case 'on':
      return 'On';
    case 'refused':
      return 'Not synced: your cloud account refused the last save, and may be full. Your progress is kept on this device.';
    case 'synced': {
      const local = new Date(status.at + utcOffset * 60_000).toISOString();
      return `On. Last synced ${dayAndMonth(local.slice(0, 10))} at ${local.slice(11, 16)}.`;
    }
  }
}

export function SyncRow() {
  const { clock } = useServices();
  return <Row testID="settings-sync" label="Cloud sync" detail={describe(useSyncStatus(), clock.utcOffset())} />;
}
