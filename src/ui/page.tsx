import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grain } from './grain';
import { useTheme } from './theme';
import { SIZE } from './tokens';

interface SurfaceProps {
  readonly colour?: 'paper' | 'sheet';
  readonly children: ReactNode;
}

/** A whole screen of paper, clear of the status bar and of a notch at either side. */
export function Surface({ colour = 'paper', children }: SurfaceProps) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme()[colour];
  return (
    <View role="main" style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Grain />
      {children}
    </View>
  );
}

interface PageProps {
  /** Stays in place above the scrolling column. A page that has one stands outside the tabs. */
  readonly bar?: ReactNode;
  readonly children: ReactNode;
}

/** A surface with one scrolling column. */
export function Page({ bar, children }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Surface>
      {bar}
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, { paddingBottom: 32 + (bar ? bottom : 0) }]}>
        {children}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', paddingHorizontal: SIZE.margin, paddingTop: 12 },
});
