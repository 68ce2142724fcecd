import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, and the action that asked for feedback goes on.
function ignoreError() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
