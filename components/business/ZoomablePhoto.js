import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../ui/Icon';
import Photo from '../ui/Photo';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A photo that pinches and double-taps to zoom. It pans only while `isZoomed`, so that a pager can scroll otherwise. */
export default function ZoomablePhoto({ path, label, size, isZoomed, onZoomChange }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { width, height } = size;

  function moveBy(changeX, changeY) {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = newScale / scale.get() - 1;
      scale.set(newScale);
      // Keeps the point between the fingers still.
      moveBy((offsetX.get() + width / 2 - focalX) * growth, (offsetY.get() + height / 2 - focalY) * growth);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(newScale));
      offsetX.set(withTiming((width / 2 - x) * (newScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (newScale - 1)));
      scheduleOnRN(onZoomChange, newScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
        <Icon name="image-outline" size={56} color="translucentBorder" />
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Photo path={path} contentFit="contain" allowDownscaling={false} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
