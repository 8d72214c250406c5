import { useStore } from 'zustand';
import { useToday } from '../../src/state/player-context';
import { device, services } from '../dev-services';
import { clearStore } from '../stand-ins/storage';
import { display } from './display';
import { Key, Section } from './parts';

const { clock, storage, cloud } = services;

function clearSave() {
  clock.shiftDays(-clock.shiftedDays());
  // The app hands its progress to the cloud as the page is hidden, so the clearing comes after that.
  document.addEventListener('visibilitychange', () => {
    cloud.clear();
    clearStore(storage.progress);
    clearStore(storage.device);
  });
  location.replace('/');
}

export function PhoneSection() {
  const { date } = useToday();
  const { notch, fontScale, seasons } = useStore(display);
  function toggleSeasons() {
    display.setState({ seasons: seasons === null ? 10 : null });
    location.reload();
  }
  return (
    <Section title="This phone" status={`“${device}”, on ${date}. Add ?device=NAME to the address for another.`}>
      <Key label="Day back" testID="dev-day-back" onPress={() => clock.shiftDays(-1)} />
      <Key label="Day on" testID="dev-day-on" onPress={() => clock.shiftDays(1)} />
      <Key label="Week on" testID="dev-week-on" onPress={() => clock.shiftDays(7)} />
      <Key label="Clear the save" testID="dev-clear" onPress={clearSave} />
      <Key label="Notch" on={notch} onPress={() => display.setState({ notch: !notch })} />
      <Key label="200% text" on={fontScale === 2} onPress={() => display.setState({ fontScale: 3 - fontScale })} />
      <Key label="Ten seasons" on={seasons !== null} onPress={toggleSeasons} />
    </Section>
  );
}
