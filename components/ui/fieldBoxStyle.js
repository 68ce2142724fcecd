import { RADIUS } from '../../constants/layout';

/** The box that text fields and picker fields share. */
export function getFieldBoxStyle(colors, { hasError, isFocused }) {
  const restingBorderColor = isFocused ? colors.brand : colors.fieldBorder;
  return {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: hasError ? colors.error : restingBorderColor,
    backgroundColor: colors.surface,
  };
}
