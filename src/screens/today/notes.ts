import type { Place } from '../../catalogue/lookup';
import type { Catalogue } from '../../catalogue/schema';
import { seasonStatus } from '../../progress/seasons';
import type { Player } from '../../state/player';
import { fullDate } from '../../ui/date-words';
import { releaseOf } from '../../ui/season-words';

export type Today = ReturnType<Player['today']>;

function whatComesNext(catalogue: Catalogue, date: string): string {
  const next = catalogue.seasons.find((season) => seasonStatus(season, date) !== 'released');
  return next ? releaseOf(next, date) : 'The next season arrives with an app update.';
}

/** The one thing that Today has to say about the calendar, if anything. */
export function calendarNote(catalogue: Catalogue, today: Today, { season, act, chapter }: Place): string | null {
  const { date, daily, clockSetBack, nextChapterId } = today;
  if (clockSetBack) {
    return `This device’s date is earlier than ${fullDate(date)}, which the app has already seen. New letters start again the day after that. Your streak is unchanged.`;
  }
  if (nextChapterId === null) {
    return `You have opened every letter so far. ${whatComesNext(catalogue, date)} Until then, a picture from the Archive each day keeps your streak going.`;
  }
  if (daily.solved) return 'The next picture comes tomorrow.';
  const opensAct = act.number > 1 && season.chapters[chapter.index - 2]?.actId !== act.id;
  return opensAct ? `A new act begins with this letter. It is ${act.month}.` : null;
}
