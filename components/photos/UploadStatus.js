import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ColumnRow from '../ui/ColumnRow';
import WriteStatus from '../ui/WriteStatus';

function UploadProgress({ uploads }) {
  const { colors } = useTheme();
  const finishedCount = uploads.filter(({ status }) => status !== 'queued').length;
  const label = uploads.length === 1 ? 'Uploading your photo' : `Uploading ${finishedCount + 1} of ${uploads.length}`;
  // A callable reports no byte progress, so the active upload counts as half done.
  const percentage = ((finishedCount + 0.5) / uploads.length) * 100;
  return (
    <View accessible role="progressbar" aria-label={label} aria-live="polite" style={styles.progress}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.track, { backgroundColor: colors.surfaceTinted }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.brand }]} />
      </View>
    </View>
  );
}

/** The progress of a `usePhotoUploads` queue, or once it has stopped, its failures. */
export default function UploadStatus({ uploadQueue }) {
  const isOnline = useIsOnline();
  const { uploads, activeUpload, retryFailed, discardFailed } = uploadQueue;
  if (activeUpload) return <UploadProgress uploads={uploads} />;

  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  return (
    <>
      <AppText variant="label">{formatCount(failedUploads.length, 'photo')} didn’t upload</AppText>
      <WriteStatus error={failedUploads[0].error} />
      <ColumnRow>
        <Button label="Discard" variant="secondary" onPress={discardFailed} />
        <Button label="Try again" isDisabled={!isOnline} onPress={retryFailed} />
      </ColumnRow>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 50, justifyContent: 'center', gap: 8 },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { height: 8, borderRadius: RADIUS.pill },
});
