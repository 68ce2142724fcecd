// The colors repeat the app's theme, which is not uploaded with the functions.
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #F5F1FF; --surface: #FFFFFF; --tint: #ECE6FF; --border: #E4DFFF;
  --text: #1F1845; --muted: #625D91; --link: #5333E0; --error: #C4213F;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0F0B26; --surface: #1C1638; --tint: #2B2554; --border: #2B2554;
    --text: #F5F1FF; --muted: #B5B1E0; --link: #B3A1FF; --error: #FF8A9B;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 -apple-system, BlinkMacSystemFont, Roboto, 'Segoe UI', system-ui, sans-serif;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 8px; padding: 24px 16px 72px;
  border-radius: 0 0 28px 28px; background: linear-gradient(135deg, #6C4DF4, #4526CF);
  color: #FFFFFF; font-size: 22px; font-weight: 800;
}
main {
  width: min(600px, 100% - 32px); margin: -48px auto 0; overflow: hidden; border-radius: 24px;
  background: var(--surface); box-shadow: 0 6px 20px rgba(31, 24, 69, 0.16);
}
main > img { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: cover; background: var(--tint); }
article { padding: 24px 20px; }
article > :last-child { margin-bottom: 0; }
footer { padding: 24px 16px; color: var(--muted); font-size: 13px; text-align: center; text-wrap: balance; }
h1 { margin: 0 0 8px; font-size: 28px; font-weight: 800; line-height: 1.2; letter-spacing: -0.4px; }
h2 { margin: 24px 0 8px; font-size: 18px; font-weight: 800; }
p, ul, ol { margin: 0 0 12px; }
ul, ol { padding-left: 22px; }
li + li { margin-top: 6px; }
a { color: var(--link); }
.muted { color: var(--muted); }
.alert { color: var(--error); font-weight: 700; }
.multiline { white-space: pre-line; }
.button {
  display: block; margin: 20px 0 0; padding: 13px 16px; border-radius: 16px; background: #6C4DF4;
  color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;
}
.rows { padding: 0; list-style: none; }
.rows li { margin: 0; padding: 10px 0; border-top: 1px solid var(--border); }
.rows li > * { display: block; }
.rows a { font-weight: 700; text-decoration: none; }
.rows small { color: var(--muted); font-size: 13px; }
`;
