import { getPhotoId } from '../functions/shared/photoUrls';
import { deletePhoto, movePhoto, subscribeToHiddenPhotos } from '../services/photoService';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';
import useWrite from './useWrite';

const photoKeys = { hidden: (userId, businessId) => ['hiddenPhotos', userId, businessId] };

/** Returns the photos of an owned business that a moderator hid, or an empty list while they load. */
export function useHiddenPhotos(businessId) {
  const { data } = useLiveQuery({
    queryKey: photoKeys.hidden(useUserId(), businessId),
    subscribe: (firebase, observer) => subscribeToHiddenPhotos(firebase, businessId, observer),
  });
  return data ?? [];
}

/** The mutation takes `{ path, toIndex }`. */
export function useMovePhoto(businessId) {
  return useWrite((firebase, { path, toIndex }) =>
    movePhoto(firebase, { businessId, photoId: getPhotoId(path), toIndex }),
  );
}

/** The mutation takes a photo's path. */
export function useDeletePhoto(businessId) {
  return useWrite((firebase, path) => deletePhoto(firebase, { businessId, photoId: getPhotoId(path) }));
}
