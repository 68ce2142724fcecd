import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import Touchable from '../ui/Touchable';

/** The dashed area that opens the photo picker. */
export default function AddPhotoButton({ label, isLoading, hasError, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isLoading}
      style={[
        styles.area,
        { backgroundColor: colors.surface, borderColor: colors[hasError ? 'error' : 'fieldBorder'] },
      ]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator color={colors.link} style={styles.spinner} /> : <IconTile icon="image" />}
      <AppText variant="label" color="link" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: 120,
    padding: 12,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  spinner: { height: 40 },
});
