import { Router } from 'express';

// TODO
export function createShareRouter() {
  return Router();
}
