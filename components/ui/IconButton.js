import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from './Icon';
import { getRaisedStyle } from './raisedStyle';
import Touchable from './Touchable';

function getVariants(colors) {
  return {
    plain: { iconColor: 'text' },
    tinted: { iconColor: 'link', backgroundColor: colors.surfaceTinted },
    translucent: { iconColor: 'onBrand', backgroundColor: colors.translucent, borderColor: colors.translucentBorder },
    overPhoto: { iconColor: 'onBrand', backgroundColor: colors.scrim, borderColor: colors.translucentBorder },
    raised: { iconColor: 'link', ...getRaisedStyle(colors) },
  };
}

/** A round button. `label` is what a screen reader says. */
export default function IconButton({ icon, label, variant = 'plain', color, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { iconColor, ...variantStyle } = getVariants(colors)[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyle, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
