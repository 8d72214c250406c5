import { Text as Inline, StyleSheet, View } from 'react-native';
import type { Place } from '../../catalogue/lookup';
import { askedQuestion } from '../../catalogue/story-so-far';
import { useCatalogue } from '../../services/library';
import { useAccess } from '../../state/player-context';
import { Button } from '../../ui/button';
import { showStory } from '../../ui/routes';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { calendarNote, type Today } from './notes';

const DAYS_TO_FORGET = 3;

/** Where the story stands: the act, its question or the season's premise, and any word about the calendar. */
export function StoryLine({ today, place }: { readonly today: Today; readonly place: Place }) {
  const { season, act, chapter } = place;
  const { wax } = useTheme();
  const access = useAccess();
  const isOpened = (id: string) => access(id).opened;
  const begun = season.chapters.some(({ id }) => isOpened(id));
  const question = today.daily.encore ? null : askedQuestion(season, act, isOpened);
  const note = calendarNote(useCatalogue(), today, place);
  return (
    <View style={styles.story}>
      <Text variant="capitals" colour="wax">
        Act {act.number} · {act.title} · <Inline testID="today-chapter">Letter&nbsp;{chapter.index}</Inline>
      </Text>
      {question && <Text variant="question">{question}</Text>}
      {!begun && (
        <Text variant="letter" style={styles.premise}>
          {season.premise}
        </Text>
      )}
      {note && (
        <Text testID="today-note" variant="secondary" colour="soft">
          {note}
        </Text>
      )}
      {begun && today.daysAway >= DAYS_TO_FORGET && (
        <View style={styles.welcome}>
          <Text variant="secondary" colour="soft">
            Welcome back. Your post has been kept for you.
          </Text>
          <Button
            kind="quiet"
            icon="book"
            label="The story so far, and who is who"
            colour={wax}
            onPress={() => showStory(season.id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: 3, paddingTop: 14 },
  premise: { fontSize: 15, lineHeight: 22 },
  welcome: { alignItems: 'flex-start' },
});
