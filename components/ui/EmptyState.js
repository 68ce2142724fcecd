import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import EmptyIllustration from './EmptyIllustration';
import IconTile from './IconTile';

// On a shorter screen, the illustration would push the action under the tab bar or a footer.
const MIN_HEIGHT_WITH_ILLUSTRATION = 640;

/** `action` holds Button props. `isCompact` fits a sheet or a section. */
export default function EmptyState({ icon, title, message, action, isCompact, hasMarkers = true, style }) {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = !isCompact && height / fontScale >= MIN_HEIGHT_WITH_ILLUSTRATION;
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      {hasIllustration ? <EmptyIllustration icon={icon} hasMarkers={hasMarkers} /> : <IconTile icon={icon} size={48} />}
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'rowTitle' : 'sheetTitle'} isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant={isCompact ? 'body' : 'paragraph'} color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          isCompact={isCompact}
          variant={isCompact ? 'secondary' : 'primary'}
          style={!isCompact && styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 24, gap: 20, alignItems: 'center', justifyContent: 'center' },
  compact: { flexGrow: 0, padding: 12, gap: 12 },
  text: { gap: 6, maxWidth: 320 },
  action: { width: '100%', maxWidth: 320 },
});
