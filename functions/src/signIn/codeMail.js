import { SIGN_IN_CODE } from '../../shared/schemas/signIn.js';

const INSTRUCTION = `Enter this code in the app to sign in. It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`;
const WARNING = 'If you didn’t ask for it, ignore this message. Nobody from Flambeau will ever ask you for the code.';
const TAGLINE = 'Flambeau · What’s on near you, right now';

// A client that keeps this style sheet follows the dark theme. The others show the inline light colors.
const DARK_STYLE = `@media (prefers-color-scheme: dark) {
  body { background: #0F0B26 !important; color: #F5F1FF !important; }
  .card { background: #1C1638 !important; }
  .code { background: #2B2554 !important; color: #B3A1FF !important; }
  .muted { color: #B5B1E0 !important; }
}`;

// Many mail clients drop style sheets and most layout properties, hence the tables and inline styles.
function renderHtml(code) {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="light dark"><title>Your Flambeau code</title><style>${DARK_STYLE}</style></head>
<body style="margin:0;padding:24px 16px;background:#F5F1FF;color:#1F1845;font-family:-apple-system,Roboto,'Segoe UI',Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
    <tr>
      <td style="padding:24px 28px;border-radius:24px 24px 0 0;background:#6C4DF4;background-image:linear-gradient(135deg,#6C4DF4,#4526CF);color:#FFFFFF;font-size:24px;font-weight:800">Flambeau</td>
    </tr>
    <tr>
      <td class="card" style="padding:28px;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0;font-size:22px;font-weight:800">Your sign-in code</h1>
        <p style="margin:8px 0 0;font-size:16px;line-height:23px">${INSTRUCTION}</p>
        <p class="code" style="margin:24px 0;padding:18px 0 18px 8px;border-radius:16px;background:#ECE6FF;color:#5333E0;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
        <p class="muted" style="margin:0;color:#625D91;font-size:14px;line-height:20px">${WARNING}</p>
      </td>
    </tr>
    <tr>
      <td class="muted" style="padding:20px;color:#625D91;font-size:13px;text-align:center">${TAGLINE}</td>
    </tr>
  </table>
</body>
</html>`;
}

/** The subject starts with the code, so that it shows in a notification and the keyboard can offer it. */
export function buildCodeMail(email, code) {
  return {
    to: email,
    subject: `${code} is your Flambeau sign-in code`,
    text: [`Your sign-in code is ${code}`, INSTRUCTION, WARNING, TAGLINE].join('\n\n'),
    html: renderHtml(code),
  };
}
