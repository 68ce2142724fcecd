import accountRoutes from './accountRoutes';
import businessRoutes from './businessRoutes';
import claimRoutes from './claimRoutes';
import itemRoutes from './itemRoutes';
import liveRoutes from './liveRoutes';
import mapRoutes from './mapRoutes';
import memberRoutes from './memberRoutes';
import moderationRoutes from './moderationRoutes';
import ownerRoutes from './ownerRoutes';
import searchRoutes from './searchRoutes';

/** A route is `{ name, component, isSheet, isAdminOnly, path, options }`. Only a route with a `path` opens from a link. */
export const ROUTES = [
  ...accountRoutes,
  ...businessRoutes,
  ...claimRoutes,
  ...itemRoutes,
  ...liveRoutes,
  ...mapRoutes,
  ...memberRoutes,
  ...moderationRoutes,
  ...ownerRoutes,
  ...searchRoutes,
];
