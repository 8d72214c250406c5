import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Chapter, Season } from '../../catalogue/schema';
import { useAccess } from '../../state/player-context';
import { Rule } from '../../ui/rule';
import { SIZE } from '../../ui/tokens';
import { useWhileFocused } from '../../ui/use-while-focused';
import { ActRow } from './act-row';
import { JigsawRow, LetterRow, LockedRow } from './chapter-rows';
import { LockedSheet } from './locked-sheet';
import { rowsOf, type Row } from './rows';

const ROWS_ABOVE_PLACE = 3;

interface Props {
  readonly season: Season;
  /** The list opens here, with this chapter's act unfolded. */
  readonly place: Chapter | undefined;
}

export function SeasonList({ season, place }: Props) {
  const access = useWhileFocused(useAccess());
  const [folds, setFolds] = useState<Readonly<Record<string, boolean>>>({});
  const [offer, setOffer] = useState({ id: '', index: 0, visible: false });
  const rows = useMemo(
    () => rowsOf(season, access, (actId) => folds[actId] ?? actId === place?.actId),
    [season, access, folds, place],
  );
  const [firstRow] = useState(() => rows.findIndex(({ id }) => id === place?.id) - ROWS_ABOVE_PLACE);

  function renderRow({ item: row }: { readonly item: Row }) {
    switch (row.kind) {
      case 'act':
        return <ActRow heading={row} onPress={() => setFolds((all) => ({ ...all, [row.id]: !row.expanded }))} />;
      case 'letter':
        return <LetterRow chapter={row.chapter} unread={row.unread} />;
      case 'jigsaw':
        return <JigsawRow id={row.id} index={row.index} />;
      case 'locked':
        return <LockedRow index={row.index} onPress={() => setOffer({ ...row, visible: true })} />;
    }
  }

  return (
    <>
      <FlashList
        testID="archive-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        initialScrollIndex={firstRow > 0 ? firstRow : undefined}
        ItemSeparatorComponent={Rule}
        contentContainerStyle={styles.list}
      />
      <LockedSheet {...offer} onClose={() => setOffer({ ...offer, visible: false })} />
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SIZE.margin, paddingBottom: 16 } });
