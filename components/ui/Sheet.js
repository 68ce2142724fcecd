import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';
import { TextInputContext } from './TextInputContext';

/**
 * The frame of a route with `isSheet`. It closes by going back, so Android's back button and
 * `useEditorExit` apply. Pass `isDirty` to stop a swipe from discarding typed text.
 * `footerComponent` renders a SheetFooter.
 */
export default function Sheet({ title, subtitle, accessory, isDirty, footerComponent, children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function closeSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View onAccessibilityEscape={closeSheet} style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
      <FocusedStatusBar />
      <Pressable aria-hidden onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!isDirty}
        footerComponent={footerComponent}
        keyboardBlurBehavior="restore"
        topInset={insets.top + 8}
        onClose={closeSheet}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          enableFooterMarginAdjustment={Boolean(footerComponent)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: 16 + (footerComponent ? 0 : insets.bottom) }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="sheetTitle">
                {title}
              </AppText>
              {Boolean(subtitle) && <AppText color="textMuted">{subtitle}</AppText>}
            </View>
            {accessory}
            <IconButton icon="close" label="Close" color="textMuted" onPress={closeSheet} style={styles.closeButton} />
          </View>
          <TextInputContext value={BottomSheetTextInput}>{children}</TextInputContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { paddingTop: 6, paddingHorizontal: 20, gap: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginRight: -10, alignSelf: 'flex-start' },
});
