import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import useTabBarInset from '../../hooks/useTabBarInset';

/** Fades scrolling content into the six-digit hex `color`, so that none shows under the floating tab bar. */
export default function TabBarBackdrop({ color }) {
  const height = useTabBarInset() + 12;
  return <LinearGradient colors={[`${color}00`, color]} locations={[0, 0.3]} style={[styles.backdrop, { height }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
