import express from 'express';
import { logger } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { MAX_INSTANCES } from '../core/callable.js';
import { createPhotoRouter } from '../photos/photoRouter.js';
import { createAssociationRouter } from './associationRouter.js';
import { createLegalRouter } from './legalRouter.js';
import { sendPage } from './page.js';
import { createShareRouter } from './shareRouter.js';

function setSecurityHeaders(request, response, next) {
  response.set({
    'Content-Security-Policy': "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'",
    'X-Content-Type-Options': 'nosniff',
  });
  next();
}

function sendNotFound(request, response) {
  sendPage(response.status(404), {
    title: 'Nothing here',
    bodyHtml: '<h1>Nothing here</h1><p>This link may be out of date.</p>',
  });
}

// Express recognizes an error handler by its four parameters.
function sendError(error, request, response, _next) {
  const status = error.status ?? 500;
  if (status >= 500) logger.error(error);
  sendPage(response.status(status), {
    title: 'Something went wrong',
    bodyHtml: '<h1>Something went wrong</h1><p>Check the link and try again.</p>',
  });
}

export function createHttpFunctions(dependencies) {
  const app = express()
    .disable('x-powered-by')
    .use(setSecurityHeaders)
    .use(
      createPhotoRouter(dependencies),
      createAssociationRouter(dependencies),
      createShareRouter(dependencies),
      createLegalRouter(dependencies),
    )
    .use(sendNotFound, sendError);
  return { serveHttp: onRequest({ maxInstances: MAX_INSTANCES }, app) };
}
