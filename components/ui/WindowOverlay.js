import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Keeps absolutely positioned `children` above sheets, which iOS presents outside the root view. It is
 * not modal, for touches or VoiceOver. Keep it mounted while empty, because mounting moves VoiceOver's focus.
 */
export default function WindowOverlay({ children }) {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'box-none' },
});
