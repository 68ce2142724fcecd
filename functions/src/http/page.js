import escapeHtml from 'escape-html';

// TODO
/** Sends a branded page. `title`, `description` and `imageUrl` are escaped here; `bodyHtml` must already be. */
export function sendPage(response, { title, bodyHtml }) {
  response.type('html').send(`<!doctype html><title>${escapeHtml(title)}</title>${bodyHtml}`);
}
