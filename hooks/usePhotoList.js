import { useState } from 'react';
import { useConfirmation } from '../contexts/DialogContext';
import { PHOTO_LISTS, listPhotoPaths, movePath } from '../functions/shared/photoLists';
import { playSelectionHaptic } from '../utils/haptics';
import useIsOnline from './useIsOnline';
import { useDeletePhoto, useHiddenPhotos, useMovePhoto } from './usePhotos';

/** The state of a business's gallery or menu pages while an owner selects, moves and deletes them. */
export default function usePhotoList(business, purpose) {
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const moveMutation = useMovePhoto(business.id);
  const deleteMutation = useDeletePhoto(business.id);
  const [selectedPath, setSelectedPath] = useState(null);
  const allHiddenPhotos = useHiddenPhotos(business.id);

  const storedPaths = listPhotoPaths(business, purpose);
  // A move shows at once, and stays applied after success since the snapshot can follow the response.
  const move = moveMutation.isError ? undefined : moveMutation.variables;
  const paths = move ? movePath(storedPaths, move.path, move.toIndex) : storedPaths;
  const usedCount = paths.length + allHiddenPhotos.filter((photo) => photo.purpose === purpose).length;

  function selectPhoto(path) {
    if (!moveMutation.isPending) moveMutation.reset();
    setSelectedPath(path);
  }

  function moveSelectedPhoto(toIndex) {
    playSelectionHaptic();
    deleteMutation.reset();
    moveMutation.mutate({ path: selectedPath, toIndex });
  }

  async function confirmAndDelete(path) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    moveMutation.reset();
    deleteMutation.mutate(path);
  }

  return {
    paths,
    // Event photos have no screen of their own, so the gallery reports the hidden ones.
    hiddenPhotos: allHiddenPhotos.filter((photo) => (photo.purpose === 'menu') === (purpose === 'menu')),
    usedCount,
    maxCount: PHOTO_LISTS[purpose].maxCount,
    selectedPath: paths.includes(selectedPath) ? selectedPath : null,
    isDisabled: !isOnline || moveMutation.isPending || deleteMutation.isPending,
    error: moveMutation.error ?? deleteMutation.error,
    selectPhoto,
    moveSelectedPhoto,
    confirmAndDelete,
  };
}
