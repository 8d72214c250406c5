import type { Act, Chapter, Season } from '../../catalogue/schema';
import { askedQuestion } from '../../catalogue/story-so-far';
import type { Player } from '../../state/player';

export interface ActHeading {
  readonly kind: 'act';
  readonly id: string;
  readonly number: number;
  /** Null until the player reaches the act. */
  readonly act: Act | null;
  readonly question: string | null;
  readonly open: number;
  readonly total: number;
  readonly expanded: boolean;
}

/** A row holds only what may be shown, so that nothing can spoil a locked chapter. */
export type Row =
  | ActHeading
  | { readonly kind: 'letter'; readonly id: string; readonly chapter: Chapter; readonly unread: boolean }
  | { readonly kind: 'jigsaw' | 'locked'; readonly id: string; readonly index: number };

export function rowsOf(
  season: Season,
  access: ReturnType<Player['accessIn']>,
  isExpanded: (actId: string) => boolean,
): Row[] {
  return season.acts.flatMap((act) => {
    const rows = season.chapters
      .filter(({ actId }) => actId === act.id)
      .map((chapter): Row => {
        const { id, index } = chapter;
        const { canRead, canPlay, unread } = access(id);
        return canRead ? { kind: 'letter', id, chapter, unread } : { kind: canPlay ? 'jigsaw' : 'locked', id, index };
      });
    if (rows.length === 0) return [];
    const heading: ActHeading = {
      kind: 'act',
      id: act.id,
      number: act.number,
      act: rows.some(({ kind }) => kind !== 'locked') ? act : null,
      question: askedQuestion(season, act, (id) => access(id).opened),
      open: rows.filter(({ kind }) => kind === 'letter').length,
      total: rows.length,
      expanded: isExpanded(act.id),
    };
    return heading.expanded ? [heading, ...rows] : [heading];
  });
}
