import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** How far down `offset` is, counted in blocks: 2.5 is halfway through the third. */
function placeAt(heights: readonly number[], offset: number): number {
  let top = 0;
  for (const [i, height = 0] of heights.entries()) {
    if (offset < top + height) return i + (offset - top) / height;
    top += height;
  }
  return heights.length;
}

const offsetOf = (heights: readonly number[], place: number): number =>
  heights.reduce((sum, height, i) => sum + height * Math.max(0, Math.min(1, place - i)), 0);

/** Keeps the same words at the top of the view when `setting`, which names the size and measure of the text, changes. */
export function useReadingPlace(scroller: RefObject<ScrollView | null>, setting: string) {
  const heights = useRef<number[]>([]);
  const offset = useRef(0);
  const place = useRef(0);

  // This runs before the blocks report their new heights.
  useLayoutEffect(() => {
    place.current = placeAt(heights.current, offset.current);
  }, [setting]);

  return {
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      offset.current = nativeEvent.contentOffset.y;
    },
    scrollBy(distance: number, animated: boolean) {
      scroller.current?.scrollTo({ y: offset.current + distance, animated });
    },
    onBlockLayout(index: number, { nativeEvent }: LayoutChangeEvent) {
      heights.current[index] = nativeEvent.layout.height;
      if (place.current <= 0) return;
      offset.current = offsetOf(heights.current, place.current);
      scroller.current?.scrollTo({ y: offset.current, animated: false });
    },
  };
}
