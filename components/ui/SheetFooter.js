import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';

/** Keeps `children` at the bottom of a Sheet that scrolls. Pass it the props of the Sheet's `footerComponent`. */
export default function SheetFooter({ children, ...footerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        style={[
          styles.footer,
          { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom + 12 },
        ]}
      >
        {children}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 20, paddingTop: 12, borderTopWidth: 1 },
});
