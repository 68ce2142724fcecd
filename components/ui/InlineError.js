import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

export default function InlineError({ message, icon = 'alert-circle', color = 'error', style }) {
  // Only Android announces a live region.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <AppText variant="status" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
