import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';

/** `pickPhotos(maxCount)` calls `onPick([{ uri, base64 }])` unless the user cancels. */
export default function usePhotoPicker(onPick) {
  const { photoPicker } = useDependencies();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (maxCount) => photoPicker.pickPhotos({ maxCount }),
    onSuccess: (photos) => {
      if (photos.length > 0) onPick(photos);
    },
    // The result holds whole images, which must not stay in the mutation cache.
    gcTime: 0,
  });
  return {
    pickPhotos: mutate,
    isPicking: isPending,
    errorMessage: isError ? 'We couldn’t open that photo. Try another one.' : null,
  };
}
