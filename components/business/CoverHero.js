import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CATEGORY_STYLES } from '../../constants/categories';
import { darkColors } from '../../constants/colors';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SCREEN_PADDING } from '../../constants/layout';
import AppText from '../ui/AppText';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import Photo from '../ui/Photo';

const STRAIGHT_DOWN = { x: 0, y: 1 };
const { background: SHADE } = darkColors;

// At full size, a longer title takes four lines or more on a small phone.
const MAX_LARGE_TITLE_LENGTH = 48;

// A photo can be white under the text, so it needs a darker shade than a category's gradient.
const PHOTO_LAYOUT = { heightRatio: 0.38, shadeColors: [`${SHADE}00`, `${SHADE}B3`, `${SHADE}F2`] };
const GRADIENT_LAYOUT = { heightRatio: 0.3, shadeColors: [`${SHADE}00`, `${SHADE}40`, `${SHADE}A6`] };

/**
 * A photo, or the category's gradient and icon, under `title` and `children`. It is dark in both
 * themes, and `topInset` keeps its text below the screen's buttons.
 */
export default function CoverHero({ category, icon, photoPath, title, topInset, onLayout, children }) {
  const { height } = useWindowDimensions();
  const categoryStyle = CATEGORY_STYLES[category];
  const { heightRatio, shadeColors } = photoPath ? PHOTO_LAYOUT : GRADIENT_LAYOUT;
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'title';

  return (
    <Gradient
      colors={[categoryStyle.color, categoryStyle.gradientEnd]}
      onLayout={onLayout}
      style={[styles.hero, { minHeight: height * heightRatio, paddingTop: topInset }]}
    >
      <Icon name={icon ?? categoryStyle.icon} size={150} color="translucent" style={styles.watermark} />
      {photoPath && (
        <>
          <Photo path={photoPath} style={StyleSheet.absoluteFill} />
          <Gradient
            colors={[`${SHADE}80`, `${SHADE}00`]}
            end={STRAIGHT_DOWN}
            style={[styles.topShade, { height: topInset }]}
          />
        </>
      )}
      <Gradient colors={shadeColors} locations={[0, 0.28, 1]} end={STRAIGHT_DOWN} style={styles.text}>
        <AppText role="heading" variant={titleVariant} color="onBrand" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </AppText>
        <View style={styles.details}>{children}</View>
      </Gradient>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: 12, bottom: 0, transform: [{ rotate: '-12deg' }] },
  topShade: { position: 'absolute', top: 0, left: 0, right: 0 },
  text: { marginTop: -40, paddingTop: 56, paddingBottom: 16, paddingHorizontal: SCREEN_PADDING + 4, gap: 4 },
  details: { gap: 4 },
});
