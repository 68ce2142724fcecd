import { StyleSheet } from 'react-native';
import { CATEGORY_STYLES } from '../../constants/categories';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import Photo from '../ui/Photo';

/** The category's gradient and icon, under the photo if there is one, so that a failed load still looks finished. */
export default function BusinessThumbnail({ category, photoPath, icon, size = 64 }) {
  const categoryStyle = CATEGORY_STYLES[category];
  return (
    <Gradient
      aria-hidden
      colors={[categoryStyle.color, categoryStyle.gradientEnd]}
      style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}
    >
      <Icon name={icon ?? categoryStyle.icon} size={size * 0.4} color="onBrand" />
      {photoPath && <Photo path={photoPath} isThumbnail style={StyleSheet.absoluteFill} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
