import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  return (
    <Dialog title={title} onDismiss={() => onAnswer(false)}>
      <AppText variant="paragraph" color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
