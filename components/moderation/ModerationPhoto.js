import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useModerationPhoto } from '../../hooks/useModeration';
import Icon from '../ui/Icon';

/** Shows a photo even while it is hidden. `style` gives its size. */
export default function ModerationPhoto({ photoId, contentFit = 'cover', style }) {
  const { colors } = useTheme();
  const base64 = useModerationPhoto(photoId).data?.base64;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceTinted }, style]}>
      {base64 ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${base64}` }}
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.small, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
