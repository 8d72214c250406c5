import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { disclosureOf, FICTION_STATEMENT } from '../../catalogue/disclosure';
import type { Place } from '../../catalogue/lookup';
import { useActions, useSettings } from '../../state/player-context';
import { BackBar } from '../../ui/back-bar';
import { Surface } from '../../ui/page';
import { Rule } from '../../ui/rule';
import { Text } from '../../ui/text';
import { TextSizeStepper } from '../../ui/text-size-stepper';
import { useFontScale } from '../../ui/theme';
import { LetterBlock, Prose } from './letter-block';
import { NextButton } from './next-button';
import { Postscript } from './postscript';
import { Spans } from './spans';
import { useClose } from './use-close';
import { useReadingPlace } from './use-reading-place';

const MARGIN = 28;
/** In ems: about 66 characters of Literata. */
const LONGEST_LINE = 32;

export function ReaderScreen({ place: { season, act, chapter } }: { readonly place: Place }) {
  const { markRead } = useActions();
  useEffect(() => markRead(chapter.id), [markRead, chapter.id]);
  const close = useClose();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const em = useSettings().textSize * useFontScale();
  const width = Math.min(useWindowDimensions().width - insets.left - insets.right - 2 * MARGIN, LONGEST_LINE * em);
  const scroller = useRef<ScrollView>(null);
  const { onScroll, onBlockLayout, scrollBy } = useReadingPlace(scroller, `${em} ${width}`);

  const { greeting, body, signOff } = chapter.letter;
  const blocks = [
    greeting && (
      <Prose key="greeting">
        <Spans line={greeting} italic />
      </Prose>
    ),
    ...body.map((block, i) => <LetterBlock key={i} block={block} />),
    <Prose key="sign-off" style={styles.signOff}>
      <Spans line={signOff} italic />
    </Prose>,
  ].filter(Boolean);

  return (
    <Surface colour="sheet">
      <BackBar testID="reader-close" onBack={close}>
        <TextSizeStepper />
      </BackBar>
      <ScrollView
        ref={scroller}
        testID="reader-scroll"
        scrollEventThrottle={16}
        contentContainerStyle={[styles.page, { width, paddingBottom: insets.bottom + 20 }]}
        onScroll={onScroll}
      >
        <View style={styles.head} onLayout={(event) => onBlockLayout(0, event)}>
          <Text variant="capitals" colour="wax">
            Act {act.number} · {act.title} · Letter&nbsp;{chapter.index}
          </Text>
          <Text variant="title" level={1}>
            {chapter.title}
          </Text>
          <Text variant="secondary" colour="soft">
            {chapter.dateline}
          </Text>
        </View>
        <View testID="reader-body">
          {blocks.map((block, i) => (
            <View key={i} style={{ paddingBottom: 0.7 * em }} onLayout={(event) => onBlockLayout(i + 1, event)}>
              {block}
            </View>
          ))}
        </View>
        <Rule style={styles.fold} />
        <Postscript
          chapter={chapter}
          width={width}
          next={<NextButton chapter={chapter} />}
          onHidden={(by) => scrollBy(by, !still)}
        />
        {chapter.index === 1 && (
          <Text testID="reader-disclosure" variant="secondary" colour="soft" style={styles.disclosure}>
            {disclosureOf(season)} {FICTION_STATEMENT}
          </Text>
        )}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center' },
  head: { gap: 6, paddingTop: 12, paddingBottom: 18 },
  signOff: { textAlign: 'right' },
  fold: { marginTop: 4, marginBottom: 16 },
  disclosure: { paddingTop: 20 },
});
