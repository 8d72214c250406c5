import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { placeOf } from '../../catalogue/lookup';
import { useCatalogue } from '../../services/library';
import { useAccess, useToday } from '../../state/player-context';
import { Surface } from '../../ui/page';
import { SIZE } from '../../ui/tokens';
import { useWhileFocused } from '../../ui/use-while-focused';
import { Actions } from './actions';
import { Masthead } from './masthead';
import { Parcel } from './parcel';
import { StoryLine } from './story-line';

const SIDE_COLUMN = 460;

export function TodayScreen() {
  const today = useWhileFocused(useToday());
  const place = placeOf(useCatalogue(), today.daily.chapterId);
  const { opened } = useAccess()(place.chapter.id);
  const window = useWindowDimensions();
  const sideBySide = window.width > window.height * 1.15;
  const width = sideBySide ? Math.min(SIDE_COLUMN, window.width * 0.52) : Math.min(SIZE.column, window.width);
  const inner = width - 2 * SIZE.margin;
  const column = [styles.column, { width }];

  const masthead = (
    <View style={column}>
      <Masthead season={place.season} date={today.date} streak={today.streak} width={inner} />
    </View>
  );
  const parcel = <Parcel chapter={place.chapter} solved={today.daily.solved} letterOpen={opened} />;
  const foot = (
    <View style={[column, styles.foot]}>
      <Actions today={today} width={inner} />
      <StoryLine today={today} place={place} />
    </View>
  );

  return (
    <Surface>
      {sideBySide ? (
        <View style={styles.spread}>
          <View style={styles.leftPage}>{parcel}</View>
          <ScrollView style={styles.rightPage} contentContainerStyle={styles.page}>
            {masthead}
            {foot}
          </ScrollView>
        </View>
      ) : (
        <ScrollView contentContainerStyle={styles.page}>
          {masthead}
          <View style={{ flexGrow: 1, minHeight: window.height * 0.5 }}>{parcel}</View>
          {foot}
        </ScrollView>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingTop: 4, overflow: 'hidden' },
  column: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: SIZE.margin },
  foot: { paddingVertical: 12 },
  spread: { flex: 1, flexDirection: 'row' },
  leftPage: { flex: 1, marginVertical: 12 },
  rightPage: { flexGrow: 0 },
});
