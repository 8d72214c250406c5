import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeOf } from '../../catalogue/lookup';
import type { Season } from '../../catalogue/schema';
import { seasonStatus } from '../../progress/seasons';
import { useCatalogue } from '../../services/library';
import { useToday } from '../../state/player-context';
import { Button } from '../../ui/button';
import { dayAndMonth } from '../../ui/date-words';
import { Surface } from '../../ui/page';
import { showStory } from '../../ui/routes';
import { releaseOf } from '../../ui/season-words';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/tokens';
import { UnderlineTabs } from '../../ui/underline-tabs';
import { useWhileFocused } from '../../ui/use-while-focused';
import { SeasonList } from './season-list';

const tabOf = (season: Season, date: string) => ({
  id: season.id,
  label:
    seasonStatus(season, date) === 'announced'
      ? `${season.name} · from ${dayAndMonth(season.releaseDate)}`
      : season.name,
});

export function ArchiveScreen() {
  const catalogue = useCatalogue();
  const { date, daily } = useWhileFocused(useToday());
  const here = placeOf(catalogue, daily.chapterId);
  const [chosen, choose] = useState<string>();
  const season = catalogue.seasons.find(({ id }) => id === chosen) ?? here.season;
  const place = season === here.season ? here.chapter : season.chapters[0];
  const released = seasonStatus(season, date) === 'released';
  return (
    <Surface>
      <View style={styles.column}>
        <View style={styles.margins}>
          <View style={styles.head}>
            <Text variant="title" level={1}>
              Archive
            </Text>
            {released && <Button kind="quiet" icon="book" label="Story so far" onPress={() => showStory(season.id)} />}
          </View>
          <UnderlineTabs
            tabs={catalogue.seasons.map((each) => tabOf(each, date))}
            current={season.id}
            onChoose={choose}
          />
        </View>
        {released ? (
          <SeasonList key={place?.id} season={season} place={place} />
        ) : (
          <View style={[styles.margins, styles.coming]}>
            <Text variant="question">{releaseOf(season, date)}</Text>
            <Text colour="soft">Like every season it is free, one letter a day.</Text>
          </View>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  margins: { paddingHorizontal: SIZE.margin },
  head: {
    minHeight: SIZE.target,
    marginTop: 7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  coming: { gap: 8, paddingTop: 24 },
});
