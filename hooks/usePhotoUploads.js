import { useEffect, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { getPhotoPath } from '../functions/shared/photoUrls';
import { uploadPhoto } from '../services/photoService';
import { isRefusal } from '../utils/errors';
import useWrite from './useWrite';

function excludeStatus(uploads, status) {
  return uploads.filter((upload) => upload.status !== status);
}

function updateUploads(uploads, isMatch, changes) {
  return uploads.map((upload) => (isMatch(upload) ? { ...upload, ...changes } : upload));
}

/**
 * Uploads picked photos one at a time, in order. An upload is `{ photoId, uri, base64, status, error }`.
 * Its `status` is 'queued', then 'sent' or 'failed', and 'listed' once its path is in `listedPaths`,
 * which can be before or after the response. A retry keeps the `photoId`, so it cannot duplicate a photo.
 */
export default function usePhotoUploads({ businessId, purpose, listedPaths }) {
  const { createId } = useDependencies();
  const [uploads, setUploads] = useState([]);

  const isNewlyListed = ({ photoId, status }) => status !== 'listed' && listedPaths.includes(getPhotoPath(photoId));
  if (uploads.some(isNewlyListed))
    setUploads(updateUploads(uploads, isNewlyListed, { status: 'listed', base64: null }));

  const { mutate: startUpload } = useWrite(
    (firebase, { photoId, base64 }) => uploadPhoto(firebase, { businessId, purpose, photoId, base64 }),
    {
      onSettled(path, error, { photoId }) {
        const isAwaited = (upload) => upload.photoId === photoId && upload.status === 'queued';
        setUploads((list) => updateUploads(list, isAwaited, { status: error ? 'failed' : 'sent', error }));
      },
      // The variables hold a whole image, which must not stay in the mutation cache.
      gcTime: 0,
    },
  );

  const activeUpload = uploads.find(({ status }) => status === 'queued');
  useEffect(() => {
    if (activeUpload) startUpload(activeUpload);
  }, [activeUpload, startUpload]);

  function addPhotos(photos) {
    const newUploads = photos.map((photo) => ({ ...photo, photoId: createId(), status: 'queued' }));
    setUploads((list) => [...excludeStatus(list, 'listed'), ...newUploads]);
  }

  function retryFailed() {
    const isFailed = ({ status }) => status === 'failed';
    setUploads((list) => updateUploads(excludeStatus(list, 'listed'), isFailed, { status: 'queued' }));
  }

  const unlistedUploads = excludeStatus(uploads, 'listed');
  return {
    uploads,
    unlistedUploads,
    activeUpload,
    hasUnsavedPhotos: excludeStatus(unlistedUploads, 'sent').length > 0,
    isUnconfirmed:
      Boolean(activeUpload) || uploads.some(({ status, error }) => status === 'failed' && !isRefusal(error)),
    addPhotos,
    retryFailed,
    discardFailed: () => setUploads((list) => excludeStatus(list, 'failed')),
  };
}
