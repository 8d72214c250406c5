import { StyleSheet, View } from 'react-native';
import type { Season } from '../../catalogue/schema';
import { headlineDate } from '../../ui/date-words';
import { Text } from '../../ui/text';
import { Postmark, POSTMARK_SIZE } from './postmark';

const CHARACTER_WIDTHS = { season: 6.6, date: 14 };

interface Props {
  readonly season: Season;
  readonly date: string;
  readonly streak: number;
  readonly width: number;
}

export function Masthead({ season, date, streak, width }: Props) {
  const room = width - POSTMARK_SIZE;
  const fullName = `${season.name} · ${season.title}`;
  return (
    <View style={styles.masthead}>
      <View style={styles.words}>
        <Text variant="secondary" colour="soft" maxFontSizeMultiplier={1.4}>
          {fullName.length * CHARACTER_WIDTHS.season <= room ? fullName : season.title}
        </Text>
        <Text variant="date" level={1}>
          {headlineDate(date, room / CHARACTER_WIDTHS.date)}
        </Text>
      </View>
      <Postmark streak={streak} />
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', paddingBottom: 8 },
  words: { flex: 1, gap: 2 },
});
