import { Router } from 'express';

// TODO
export function createPhotoRouter() {
  return Router();
}
