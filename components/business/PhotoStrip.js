import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from '../ui/Icon';
import Photo from '../ui/Photo';
import Touchable from '../ui/Touchable';

/** Thumbnails that open the gallery. `noun` names one photo: 'Photo' or 'Menu page'. */
export default function PhotoStrip({ business, photoPaths, noun, tileSize }) {
  const { colors } = useTheme();
  const navigation = useNavigation();

  function renderTile({ item: photoPath, index }) {
    return (
      <Touchable
        aria-label={`${noun} ${index + 1} of ${photoPaths.length}`}
        onPress={() =>
          navigation.navigate('Gallery', { businessId: business.id, photoPaths, noun, initialIndex: index })
        }
        style={[styles.tile, tileSize, { backgroundColor: colors.surfaceTinted }]}
      >
        <Icon name="image-outline" size={28} color="textMuted" />
        <Photo path={photoPath} isThumbnail style={StyleSheet.absoluteFill} />
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={photoPaths}
      keyExtractor={(photoPath) => photoPath}
      renderItem={renderTile}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING, gap: 10 },
  tile: { borderRadius: RADIUS.medium, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
