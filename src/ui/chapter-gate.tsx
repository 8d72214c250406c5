import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ComponentType } from 'react';
import { findPlace, type Place } from '../catalogue/lookup';
import { useCatalogue } from '../services/library';
import { useAccess } from '../state/player-context';
import { GoHome } from './go-home';

interface Props {
  readonly needs: 'canPlay' | 'canRead';
  readonly screen: ComponentType<{ readonly place: Place }>;
}

/** Anyone can type an address, so the route's chapter is checked here. A locked or unknown one leads home. */
export function ChapterGate({ needs, screen: Screen }: Props) {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  const catalogue = useCatalogue();
  const allowed = useAccess()(chapterId)[needs];
  // The same element each time, so that a change of state renders this gate and not the screen behind it.
  return useMemo(() => {
    const place = allowed ? findPlace(catalogue, chapterId) : undefined;
    return place ? <Screen key={chapterId} place={place} /> : <GoHome />;
  }, [allowed, catalogue, chapterId, Screen]);
}
