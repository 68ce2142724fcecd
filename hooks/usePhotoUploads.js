import { useEffect, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { uploadPhoto } from '../services/photoService';
import useWrite from './useWrite';

function excludeStatus(uploads, status) {
  return uploads.filter((upload) => upload.status !== status);
}

/**
 * Uploads picked photos one at a time, in order. An upload is `{ photoId, uri, base64, status, error }`,
 * with `status` 'queued', 'failed' or 'done'. A failed one keeps its `photoId`, so a retry cannot duplicate it.
 */
export default function usePhotoUploads({ businessId, purpose }) {
  const { createId } = useDependencies();
  const [uploads, setUploads] = useState([]);

  function updateUpload(photoId, changes) {
    setUploads((list) => list.map((upload) => (upload.photoId === photoId ? { ...upload, ...changes } : upload)));
  }

  const { mutate: startUpload } = useWrite(
    (firebase, { photoId, base64 }) => uploadPhoto(firebase, { businessId, purpose, photoId, base64 }),
    {
      onSuccess: (path, { photoId }) => updateUpload(photoId, { status: 'done', base64: null }),
      onError: (error, { photoId }) => updateUpload(photoId, { status: 'failed', error }),
      // The variables hold a whole image, which must not stay in the mutation cache.
      gcTime: 0,
    },
  );

  const activeUpload = uploads.find(({ status }) => status === 'queued');
  useEffect(() => {
    if (activeUpload) startUpload(activeUpload);
  }, [activeUpload, startUpload]);

  return {
    uploads,
    activeUpload,
    hasUnsavedPhotos: excludeStatus(uploads, 'done').length > 0,
    addPhotos(photos) {
      const newUploads = photos.map((photo) => ({ ...photo, photoId: createId(), status: 'queued' }));
      setUploads((list) => [...excludeStatus(list, 'done'), ...newUploads]);
    },
    retryFailed: () =>
      setUploads((list) =>
        excludeStatus(list, 'done').map((upload) =>
          upload.status === 'failed' ? { ...upload, status: 'queued', error: null } : upload,
        ),
      ),
    discardFailed: () => setUploads((list) => excludeStatus(list, 'failed')),
  };
}
