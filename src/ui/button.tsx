import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { SIZE } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  readonly kind?: 'primary' | 'outline' | 'quiet';
  /** Replaces the ink of an outline or quiet button. */
  readonly colour?: string;
}

export function Button({ label, icon, kind = 'primary', colour, style, ...props }: ButtonProps) {
  const colours = useTheme();
  const quiet = kind === 'quiet';
  const enabledInk = kind === 'primary' ? colours.paper : (colour ?? colours.ink);
  const ink = props.disabled ? colours.soft : enabledInk;
  const enabledFace =
    kind === 'primary' ? { backgroundColor: colours.ink } : { borderWidth: 1, borderColor: colour ?? colours.line };
  const face = props.disabled ? { backgroundColor: colours.well } : enabledFace;
  return (
    <Touchable {...props} style={[styles.centred, !quiet && [styles.boxed, face], style]}>
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Text variant={quiet ? 'control' : 'button'} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon: IconName;
  readonly colour?: string;
}

export function IconButton({ label, icon, colour, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.centred, style]}>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  boxed: { minHeight: SIZE.button, borderRadius: SIZE.radius, paddingHorizontal: 16, paddingVertical: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
