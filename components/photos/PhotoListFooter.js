import useIsOnline from '../../hooks/useIsOnline';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import WriteStatus from '../ui/WriteStatus';
import PhotoToolbar from './PhotoToolbar';
import UploadStatus from './UploadStatus';

/** The selected photo's actions, or else the uploads' status, or else the button that adds photos. */
export default function PhotoListFooter({ photoList, uploadQueue, details }) {
  const isOnline = useIsOnline();
  const { pickPhotos, isPicking, errorMessage } = usePhotoPicker(uploadQueue.addPhotos);
  const { paths, selectedPath, usedCount, maxCount } = photoList;

  if (selectedPath) {
    return (
      <>
        <PhotoToolbar
          index={paths.indexOf(selectedPath)}
          photoCount={paths.length}
          details={details}
          isDisabled={photoList.isDisabled}
          onMove={photoList.moveSelectedPhoto}
          onDelete={() => photoList.confirmAndDelete(selectedPath)}
          onClose={() => photoList.selectPhoto(null)}
        />
        <WriteStatus error={photoList.error} />
      </>
    );
  }
  if (uploadQueue.hasUnsavedPhotos) return <UploadStatus uploadQueue={uploadQueue} />;

  const remainingCount = maxCount - usedCount - uploadQueue.unlistedUploads.length;
  const isFull = remainingCount <= 0;
  return (
    <>
      <WriteStatus error={photoList.error} />
      <InlineError message={errorMessage} />
      {isFull && (
        <InlineError
          icon="information-circle"
          color="textMuted"
          message={`That’s all ${maxCount} ${details.noun}s. Delete one to add another.`}
        />
      )}
      <Button
        label={`Add ${details.noun}s`}
        icon="add"
        isLoading={isPicking}
        isDisabled={isFull || !isOnline}
        onPress={() => pickPhotos(remainingCount)}
      />
    </>
  );
}
