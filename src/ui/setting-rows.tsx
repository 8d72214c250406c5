import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Rule } from './rule';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

export function Section({ title, children }: { readonly title: string; readonly children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Rule style={styles.rule} />
      <Text variant="capitals" colour="wax" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface Words {
  readonly label: string;
  readonly detail?: string | null;
}

function Label({ label, detail }: Words) {
  return (
    <View style={styles.label}>
      <Text variant="row">{label}</Text>
      {detail && (
        <Text variant="secondary" colour="soft" aria-live="polite">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function Row({
  testID,
  children,
  ...words
}: Words & { readonly testID?: string; readonly children?: ReactNode }) {
  return (
    <View testID={testID} style={[styles.row, styles.wrapping]}>
      <Label {...words} />
      {children}
    </View>
  );
}

type ActionProps = Words & { readonly disabled?: boolean; readonly onPress: () => void };

export function ActionRow({ disabled, onPress, ...words }: ActionProps) {
  return (
    <Touchable disabled={disabled} style={styles.row} onPress={onPress}>
      <Label {...words} />
      <Icon name="forward" size={20} />
    </Touchable>
  );
}

type SwitchProps = Words & { readonly on: boolean; readonly onChange: (on: boolean) => void };

/** The whole row is the switch, which makes it one large target and one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...words }: SwitchProps) {
  const { ink, well, line, paper } = useTheme();
  return (
    <Touchable role="switch" aria-checked={on} style={styles.row} onPress={() => onChange(!on)}>
      <Label {...words} />
      <View style={[styles.track, { backgroundColor: on ? ink : well, borderColor: on ? ink : line }]}>
        <View style={[styles.thumb, { backgroundColor: on ? paper : line, alignSelf: on ? 'flex-end' : 'auto' }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 10 },
  rule: { marginBottom: 14 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', columnGap: 16, rowGap: 8, paddingVertical: 7 },
  wrapping: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1, gap: 1 },
  track: { width: 50, height: 30, padding: 3, borderWidth: 1, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
