import { useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ZoomablePhoto from '../../components/business/ZoomablePhoto';
import AppText from '../../components/ui/AppText';
import FocusedStatusBar from '../../components/ui/FocusedStatusBar';
import IconButton from '../../components/ui/IconButton';
import { darkColors } from '../../constants/colors';
import { MAX_CONTROL_FONT_SCALE, SCREEN_PADDING } from '../../constants/layout';
import { getPhotoId } from '../../functions/shared/photoUrls';
import { useReport } from '../../hooks/useReport';

/** Params: `businessId`, `photoPaths`, `initialIndex`, and `noun`, which names one photo. */
export default function GalleryScreen({ navigation, route }) {
  const { businessId, photoPaths, initialIndex, noun } = route.params;
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const openReport = useReport();
  const listRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [height, setHeight] = useState(windowHeight);
  const lastIndex = photoPaths.length - 1;
  const getLabel = (photoIndex) => `${noun} ${photoIndex + 1} of ${photoPaths.length}`;

  function handleScroll({ nativeEvent }) {
    setIndex(Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), lastIndex));
  }

  function showPhoto(newIndex) {
    setIndex(newIndex);
    listRef.current.scrollToIndex({ index: newIndex, animated: false });
  }

  function reportPhoto() {
    openReport({ businessId, targetType: 'photo', targetId: getPhotoId(photoPaths[index]) });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <FocusedStatusBar />
      <View style={styles.bar}>
        <IconButton variant="translucent" icon="close" label="Close" onPress={navigation.goBack} />
        <IconButton variant="translucent" icon="flag-outline" label="Report this photo" onPress={reportPhoto} />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={photoPaths}
        keyExtractor={(photoPath) => photoPath}
        getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={handleScroll}
        style={styles.pager}
        renderItem={({ item, index: itemIndex }) => (
          <ZoomablePhoto
            path={item}
            label={getLabel(itemIndex)}
            size={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={styles.bar}>
        <IconButton
          variant="translucent"
          icon="chevron-back"
          label="Previous"
          isDisabled={isZoomed || index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <AppText aria-live="polite" variant="label" color="onBrand" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {getLabel(index)}
        </AppText>
        <IconButton
          variant="translucent"
          icon="chevron-forward"
          label="Next"
          isDisabled={isZoomed || index === lastIndex}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  pager: { flex: 1 },
  bar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
