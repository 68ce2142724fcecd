import { Router } from 'express';

// TODO
export function createAssociationRouter() {
  return Router();
}
