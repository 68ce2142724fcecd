import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Photo from '../ui/Photo';
import Touchable from '../ui/Touchable';

/** A stored photo in the owner's grid. The icon shows while it loads, or if it is not served. */
export default function PhotoTile({ path, label, badge, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceTinted }]}
    >
      <Icon name="image-outline" size={28} color="textMuted" />
      <Photo path={path} isThumbnail style={StyleSheet.absoluteFill} />
      {badge && <Badge label={badge} color="onBrand" backgroundColor="scrim" style={styles.badge} />}
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection, { borderColor: colors.link }]}>
          <View style={[styles.check, { backgroundColor: colors.brand, borderColor: colors.onBrand }]}>
            <Icon name="checkmark" size={16} color="onBrand" />
          </View>
        </View>
      )}
    </Touchable>
  );
}

/** A picked photo that is not stored yet. */
export function UploadTile({ upload, isActive }) {
  const { colors } = useTheme();
  const isFailed = upload.status === 'failed';
  return (
    <View accessible role="img" aria-label={isFailed ? 'Upload failed' : 'Uploading'} style={styles.tile}>
      <Image source={{ uri: upload.uri }} contentFit="cover" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tile, { backgroundColor: colors.scrim }]}>
        {isActive ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon name={isFailed ? 'alert-circle' : 'time-outline'} size={26} color="onBrand" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADIUS.medium, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  badge: { position: 'absolute', left: 8, bottom: 8 },
  selection: { padding: 4, borderRadius: RADIUS.medium, borderWidth: 3, alignItems: 'flex-end' },
  check: { width: 26, height: 26, borderRadius: 13, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
