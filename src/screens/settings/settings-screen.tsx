import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { disclosureOf, FICTION_STATEMENT } from '../../catalogue/disclosure';
import { seasonStatus } from '../../progress/seasons';
import { useCatalogue } from '../../services/library';
import { useServices } from '../../services/services';
import { useActions, useSettings, useToday } from '../../state/player-context';
import { useAdPrivacy, useRestore } from '../../state/shop/shop-context';
import { Page } from '../../ui/page';
import { releaseOf } from '../../ui/season-words';
import { Text } from '../../ui/text';
import { TextSizeStepper } from '../../ui/text-size-stepper';
import { HowToPlay } from './how-to-play';
import { ActionRow, Row, Section, SwitchRow } from '../../ui/setting-rows';
import { SyncRow } from './sync-row';
import { ThemeChoice } from './theme-choice';

export function SettingsScreen() {
  const settings = useSettings();
  const { changeSettings } = useActions();
  const { telemetry, links } = useServices();
  const { seasons } = useCatalogue();
  const { date, bestStreak } = useToday();
  const { restore, busy, message } = useRestore();
  const adPrivacy = useAdPrivacy();
  const released = seasons.filter((season) => seasonStatus(season, date) === 'released');
  return (
    <Page>
      <Text variant="title" level={1}>
        Settings
      </Text>
      <Section title="Reading">
        <Row label="Text size">
          <TextSizeStepper />
        </Row>
        <Text variant="question" colour="soft" style={{ fontSize: settings.textSize }}>
          Letters are set at this size.
        </Text>
        <Row label="Theme">
          <ThemeChoice />
        </Row>
      </Section>
      <Section title="Playing">
        <SwitchRow label="Haptics" on={settings.haptics} onChange={(haptics) => changeSettings({ haptics })} />
        <SwitchRow label="Sound" on={settings.sound} onChange={(sound) => changeSettings({ sound })} />
        <HowToPlay />
      </Section>
      <Section title="Progress and purchases">
        <Row testID="settings-streak" label="Best streak" detail={bestStreak === 1 ? '1 day' : `${bestStreak} days`} />
        <SyncRow />
        <ActionRow label="Restore Purchases" detail={message} disabled={busy} onPress={restore} />
      </Section>
      <Section title="Privacy">
        {telemetry.available && (
          <SwitchRow
            label="Share usage and crashes"
            detail="Sends the publisher which jigsaws, letters and purchases were completed, and any crash, under a random id."
            on={settings.shareTelemetry}
            onChange={(shareTelemetry) => changeSettings({ shareTelemetry })}
          />
        )}
        {adPrivacy.required && <ActionRow label="Ad privacy choices" onPress={adPrivacy.open} />}
        <ActionRow label="Privacy policy" onPress={() => void Linking.openURL(links.privacy)} />
      </Section>
      <Section title="Release schedule">
        {seasons.map((season) => (
          <Text key={season.id} style={{ paddingTop: 8 }}>
            {releaseOf(season, date)}
          </Text>
        ))}
      </Section>
      <Section title="About">
        <Row testID="settings-disclosure" label="How it was made" detail={released.map(disclosureOf).join(' ')} />
        <Row label="A work of fiction" detail={FICTION_STATEMENT} />
        <ActionRow label="Licences" onPress={() => router.navigate('/licences')} />
        <Row label="Daily Jigsaw Story" detail={`Version ${Constants.expoConfig?.version}`} />
      </Section>
    </Page>
  );
}
