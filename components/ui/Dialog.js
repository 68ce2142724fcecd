import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import { getRaisedStyle } from './raisedStyle';

/** A centered modal card. Android's back button, VoiceOver's escape and a press outside call `onDismiss`. */
export default function Dialog({ title, onDismiss, children }) {
  const { colors } = useTheme();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onDismiss}>
      <View onAccessibilityEscape={onDismiss} style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <ScrollView
          bounces={false}
          style={[styles.card, getRaisedStyle(colors), { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="sheetTitle" isCentered>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingHorizontal: 16, paddingVertical: 56, alignItems: 'center', justifyContent: 'center' },
  card: { flexGrow: 0, width: '100%', maxWidth: 360, borderRadius: RADIUS.large },
  content: { padding: 20, gap: 10 },
});
