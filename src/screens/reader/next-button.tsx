import { router } from 'expo-router';
import type { Chapter } from '../../catalogue/schema';
import { releasedChapters } from '../../progress/seasons';
import { useCatalogue } from '../../services/library';
import { useAccess, useToday } from '../../state/player-context';
import { Button } from '../../ui/button';

/** Leads to the next letter, or to its jigsaw if that is on offer. It never shows an ad. */
export function NextButton({ chapter }: { readonly chapter: Chapter }) {
  const { date, nextChapterId } = useToday();
  const access = useAccess();
  const chapters = releasedChapters(useCatalogue(), date);
  const next = chapters[chapters.indexOf(chapter) + 1];
  if (!next) return null;

  const { canRead, canPlay } = access(next.id);
  if (!canPlay) {
    const label = next.id === nextChapterId ? 'Next: tomorrow' : 'Next: locked';
    return <Button testID="reader-next" disabled icon="lock" label={label} />;
  }
  return (
    <Button
      testID="reader-next"
      label={canRead ? 'Next letter' : 'Next jigsaw'}
      onPress={() => router.replace(`/${canRead ? 'read' : 'board'}/${next.id}`)}
    />
  );
}
