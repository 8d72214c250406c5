import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export function Rule({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  return <View style={[{ height: 1, backgroundColor: useTheme().rule }, style]} />;
}
