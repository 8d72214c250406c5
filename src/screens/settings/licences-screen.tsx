import { router } from 'expo-router';
import { useLicences } from '../../services/library';
import { BackBar } from '../../ui/back-bar';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { Section } from '../../ui/setting-rows';

export function LicencesScreen() {
  return (
    <Page bar={<BackBar testID="licences-close" onBack={router.back} />}>
      <Text variant="title" level={1}>
        Licences
      </Text>
      <Text colour="soft">This app is built with these typefaces and libraries.</Text>
      {useLicences().map(({ name, users, terms }, i) => (
        <Section key={i} title={name}>
          <Text variant="secondary">{users.join('\n')}</Text>
          <Text variant="tab" colour="soft">
            {terms}
          </Text>
        </Section>
      ))}
    </Page>
  );
}
