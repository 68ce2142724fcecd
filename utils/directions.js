import { Linking, Platform } from 'react-native';

/** Opens the device's maps app with a route to `position`. */
export function openDirections({ lat, lng }, label) {
  // Parentheses delimit the label in a geo: URI, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.select({
      android: `geo:0,0?q=${lat},${lng}(${encodedLabel})`,
      default: `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodedLabel}`,
    }),
  );
}
