import { Router } from 'express';

// TODO
export function createLegalRouter() {
  return Router();
}
