import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/layout';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';

/** The actions for the selected photo, which is at `index` among `photoCount`. */
export default function PhotoToolbar({ index, photoCount, details, isDisabled, onMove, onDelete, onClose }) {
  const isFirst = index === 0;
  const actions = [
    { label: details.moveFirstLabel, icon: 'star-outline', isUnavailable: isFirst, onPress: () => onMove(0) },
    { label: 'Earlier', icon: 'arrow-back', isUnavailable: isFirst, onPress: () => onMove(index - 1) },
    {
      label: 'Later',
      icon: 'arrow-forward',
      isUnavailable: index === photoCount - 1,
      onPress: () => onMove(index + 1),
    },
    { label: 'Delete', icon: 'trash-outline', color: 'error', onPress: onDelete },
  ];

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <AppText variant="label" aria-live="polite" style={styles.title}>
          {details.tileLabel} {index + 1} of {photoCount}
        </AppText>
        <IconButton icon="close" label="Deselect" color="textMuted" onPress={onClose} />
      </View>
      <View style={styles.row}>
        {actions.map(({ label, icon, color = 'link', isUnavailable, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            isDisabled={isDisabled || isUnavailable}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { marginTop: -8, marginRight: -10 },
  title: { flex: 1 },
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
