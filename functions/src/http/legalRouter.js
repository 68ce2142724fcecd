import { Router } from 'express';
import { html } from './html.js';
import { LEGAL_PAGES } from './legalPages.js';
import { sendPage } from './page.js';

export function createLegalRouter({ getConfig }) {
  // A trailing slash would break the pages' relative links.
  const router = Router({ strict: true });
  for (const { path, title, renderBody } of LEGAL_PAGES) {
    router.get(path, (request, response) => {
      const bodyHtml = html`<h1>${title}</h1>
        ${renderBody(getConfig())}`;
      sendPage(response.set('Cache-Control', 'public, max-age=3600'), { title, bodyHtml });
    });
  }
  return router;
}
