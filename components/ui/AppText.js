import { Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

/** `variant` names an entry of TEXT_STYLES, and `color` a theme color. */
export default function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
