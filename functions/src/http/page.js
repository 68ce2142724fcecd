import escapeHtml from 'escape-html';
import { PAGE_STYLE } from './pageStyle.js';

const LOGO_SVG = `<svg width="24" height="30" viewBox="0 0 24 30" aria-hidden="true">
<path fill="#FFB02E" d="M12 0C5.4 0 0 5.2 0 11.7 0 20 12 30 12 30s12-10 12-18.3C24 5.2 18.6 0 12 0z"/>
<path fill="#4526CF" d="M12.4 4c.4 3.4 4.6 5.4 4.6 9.4a5 5 0 0 1-10 0c0-1.7.8-3 1.9-4 .2 1.1.7 1.8 1.4 2.2C10 8.6 10.7 6 12.4 4z"/>
</svg>`;

function renderMetadata({ title, description, imageUrl, url }) {
  const properties = {
    'og:site_name': 'Flambeau',
    'og:type': 'website',
    'og:title': title,
    'og:description': description,
    'og:image': imageUrl,
    'og:url': url,
  };
  const names = { description, 'twitter:card': imageUrl ? 'summary_large_image' : 'summary' };
  const renderTags = (attribute, contents) =>
    Object.entries(contents)
      .filter(([, content]) => content)
      .map(([key, content]) => `<meta ${attribute}="${key}" content="${escapeHtml(content)}">`);
  return [...renderTags('property', properties), ...renderTags('name', names)].join('\n');
}

/**
 * Sends a branded page with preview metadata. `title` and the optional `description`, `imageUrl`
 * and `url` are escaped here; `bodyHtml` must already be.
 */
export function sendPage(response, { bodyHtml, ...metadata }) {
  response.type('html').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#6C4DF4">
<title>${escapeHtml(metadata.title)} · Flambeau</title>
${renderMetadata(metadata)}
<style>${PAGE_STYLE}</style>
</head>
<body>
<header>${LOGO_SVG}Flambeau</header>
<main>
${metadata.imageUrl ? `<img src="${escapeHtml(metadata.imageUrl)}" alt="">` : ''}
<article>${bodyHtml}</article>
</main>
<footer>The live map of happy hours, food trucks, music and pop-ups.</footer>
</body>
</html>`);
}
