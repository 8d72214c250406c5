import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { storySoFar } from '../../catalogue/story-so-far';
import { useCatalogue } from '../../services/library';
import { useAccess } from '../../state/player-context';
import { BackBar } from '../../ui/back-bar';
import { GoHome } from '../../ui/go-home';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { UnderlineTabs } from '../../ui/underline-tabs';

const PARTS = [
  { id: 'story', label: 'The story so far' },
  { id: 'cast', label: 'Who is who' },
] as const;

export function StoryScreen() {
  const { season: seasonId } = useLocalSearchParams<{ season: string }>();
  const season = useCatalogue().seasons.find(({ id }) => id === seasonId);
  const access = useAccess();
  const [part, setPart] = useState<'story' | 'cast'>('story');
  if (!season) return <GoHome />;

  const { acts, cast } = storySoFar(season, (id) => access(id).opened);
  const latestFirst = [...acts].reverse();
  return (
    <Page bar={<BackBar testID="story-close" onBack={router.back} />}>
      <Text variant="title" level={1}>
        {season.title}
      </Text>
      <UnderlineTabs tabs={PARTS} current={part} onChoose={setPart} />
      {acts.length === 0 && (
        <Text colour="soft" style={styles.entry}>
          This page fills as you open letters. Solve the jigsaw on Today to begin.
        </Text>
      )}
      {part === 'story'
        ? latestFirst.map(({ act, chapters }) => (
            <View key={act.id} style={styles.entry}>
              <Text variant="capitals" colour="wax">
                Act {act.number} · {act.month}
              </Text>
              <Text variant="heading" level={2}>
                {act.title}
              </Text>
              {chapters.map(({ id, index, recap }) => (
                <View key={id} style={styles.recap}>
                  <Text variant="secondary" colour="soft" style={styles.number}>
                    {index}
                  </Text>
                  <Text variant="letter" style={styles.prose}>
                    {recap}
                  </Text>
                </View>
              ))}
            </View>
          ))
        : cast.map(({ name, introduction }) => (
            <View key={name} style={styles.entry}>
              <Text variant="row" level={2}>
                {name}
              </Text>
              <Text colour="soft">{introduction}</Text>
            </View>
          ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingTop: 20 },
  recap: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  number: { minWidth: 24, lineHeight: 24 },
  prose: { flex: 1, fontSize: 16, lineHeight: 24 },
});
