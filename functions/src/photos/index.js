import { onSchedule } from 'firebase-functions/scheduler';
import { HOUR_MS } from '../../shared/durations.js';
import { editMediaRequestSchema, uploadPhotoRequestSchema } from '../../shared/schemas/photos.js';
import { createCallable } from '../core/callable.js';
import { editMedia } from './editMedia.js';
import { IMAGE_FUNCTION_OPTIONS } from './imageEncoding.js';
import { deleteUnusedEventPhotos } from './unusedEventPhotos.js';
import { uploadPhoto } from './uploadPhoto.js';

const UPLOAD_RATE_LIMIT = { name: 'uploadPhoto', maxCount: 120, windowMs: HOUR_MS };

export function createPhotoFunctions(dependencies) {
  return {
    uploadPhoto: createCallable(
      dependencies,
      { schema: uploadPhotoRequestSchema, rateLimit: UPLOAD_RATE_LIMIT, ...IMAGE_FUNCTION_OPTIONS },
      uploadPhoto,
    ),
    editMedia: createCallable(dependencies, { schema: editMediaRequestSchema }, editMedia),
    deleteUnusedEventPhotos: onSchedule(
      { schedule: 'every day 10:00', timeZone: 'UTC', maxInstances: 1, timeoutSeconds: 540 },
      () => deleteUnusedEventPhotos(dependencies),
    ),
  };
}
