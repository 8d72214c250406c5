import { useRef, useState, type ReactNode } from 'react';
import { Text as Inline, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { placeOf } from '../../catalogue/lookup';
import type { Chapter, Detail, Span } from '../../catalogue/schema';
import { useCatalogue } from '../../services/library';
import { useAccess } from '../../state/player-context';
import { Button, IconButton } from '../../ui/button';
import { PictureViewer } from '../../ui/picture-viewer';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Prose } from './letter-block';
import { Spans } from './spans';
import { Spotlight } from './spotlight';

const CLEARANCE = 16;

/** Takes "P.S." or "P.P.S." off the front of a line, to be set in red. */
function withoutInitials([first, ...rest]: readonly Span[]): [string, Span[]] {
  const [initials = ''] = /^(P\.)+S\./.exec(first?.text ?? '') ?? [];
  return [initials, first ? [{ ...first, text: first.text.slice(initials.length) }, ...rest] : []];
}

interface Props {
  readonly chapter: Chapter;
  readonly width: number;
  /** Called when a detail is lit while the picture reaches this many points below the screen. */
  readonly onHidden: (by: number) => void;
  /** Stands beside "Whole picture". */
  readonly next: ReactNode;
}

export function Postscript({ chapter, width, onHidden, next }: Props) {
  const { wax } = useTheme();
  const catalogue = useCatalogue();
  const access = useAccess();
  const window = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const figure = useRef<View>(null);
  const [lit, setLit] = useState<Detail>();
  const [viewing, setViewing] = useState(false);

  // A player who read ahead and lapsed can hold a letter that points into a picture still locked.
  const details = chapter.letter.postscript
    .flat()
    .flatMap(({ detail }) => (detail && access(detail.chapterId).canPlay ? [detail] : []));
  const litAt = lit ? details.indexOf(lit) : -1;
  const shown = lit ? placeOf(catalogue, lit.chapterId).chapter : chapter;
  function light(detail: Detail | undefined) {
    setLit(detail && details.includes(detail) ? detail : undefined);
    figure.current?.measureInWindow((_x, y, _width, height) => {
      const hidden = y + height + bottom + CLEARANCE - window.height;
      if (hidden > 0) onHidden(hidden);
    });
  }
  const step = (by: number) => light(details.at((litAt + by) % details.length));

  return (
    <View style={styles.postscript}>
      <Touchable
        testID="reader-postscript"
        accessibilityHint="Lights the detail in the picture"
        style={styles.postscript}
        onPress={() => light(details[litAt + 1])}
      >
        {chapter.letter.postscript.map(withoutInitials).map(([initials, line], i) => (
          <Prose key={i}>
            <Inline style={{ color: wax, fontFamily: FONTS.serifMedium }}>{initials}</Inline>
            <Spans line={line} lit={lit} onDetail={light} />
          </Prose>
        ))}
      </Touchable>
      <View ref={figure} collapsable={false}>
        <Spotlight
          chapter={shown}
          detail={lit?.rectangle}
          width={width}
          height={Math.min(width * 0.8, window.height * 0.45)}
        />
        <View style={styles.row}>
          <Text testID="reader-caption" variant="secondary" colour="soft" aria-live="polite" style={styles.caption}>
            {lit ? `Letter ${shown.index}’s picture` : 'Tap the postscript to light its detail.'}
            {lit && details.length > 1 && ` · ${litAt + 1} of ${details.length}`}
          </Text>
          {details.length > 1 && (
            <>
              <IconButton icon="back" label="Previous detail" onPress={() => step(lit ? -1 : 0)} />
              <IconButton icon="forward" label="Next detail" onPress={() => step(1)} />
            </>
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Button kind="quiet" icon="expand" label="Whole picture" onPress={() => setViewing(true)} />
        {next}
      </View>
      {viewing && <PictureViewer chapter={shown} onClose={() => setViewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  postscript: { gap: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', rowGap: 8 },
  caption: { flex: 1, paddingTop: 6 },
});
