import escapeHtml from 'escape-html';
import { PAGE_STYLE } from './pageStyle.js';

const LOGO_SVG = `<svg width="28" height="36" viewBox="-280 -360 560 720" aria-hidden="true">
<path fill="#FFFFFF" d="M0-360C155-360 280-237 280-84C280 84 128 232 34 344Q0 376-34 344C-128 232-280 84-280-84C-280-237-155-360 0-360Z"/>
<circle fill="#2A1878" cy="-82" r="216"/>
<path fill="#FFB02E" d="M14-250C22-176 122-146 122-42C122 28 68 76 0 76C-68 76-122 28-122-40C-122-82-102-116-76-140C-74-116-64-98-46-90C-62-160-34-218 14-250Z"/>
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
