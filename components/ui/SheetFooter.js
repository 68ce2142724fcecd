import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import FooterBar from './FooterBar';

/** Keeps `children` at the bottom of a Sheet that scrolls. Pass it the props of the Sheet's `footerComponent`. */
export default function SheetFooter({ children, ...footerProps }) {
  return (
    <BottomSheetFooter {...footerProps}>
      <FooterBar style={styles.bar}>{children}</FooterBar>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 20 },
});
