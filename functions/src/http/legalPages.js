import { GO_LIVE } from '../../shared/limits.js';
import { SIGN_IN_CODE } from '../../shared/schemas/signIn.js';
import { html } from './html.js';

// Links between these pages are relative, because the base URL can have a path.

function renderMailLink(supportEmail) {
  return html`<a href="mailto:${supportEmail}">${supportEmail}</a>`;
}

function renderTerms({ supportEmail }) {
  return html`
    <p class="muted">By using Flambeau, you agree to these terms. It’s free, for people and for businesses.</p>
    <h2>Listings can be wrong</h2>
    <p>
      Businesses post their own specials, events and stops, and unclaimed listings come from open data. Prices and times
      change, so check with the business before you go out of your way. A deal is the business’s offer, not ours.
    </p>
    <h2>Going out</h2>
    <p>Flambeau lists bars and drink specials. Age limits and local laws apply. Get home safely.</p>
    <h2>Your account</h2>
    <p>
      Anyone who can read your e-mail or unlock your passkey can sign in as you, so keep both to yourself. You can
      <a href="delete-account">delete your account</a> at any time.
    </p>
    <h2>If you run a business</h2>
    <ul>
      <li>Claim only a business that you own or may speak for.</li>
      <li>Post what is true, lawful and current, with photos that you have the right to use.</li>
      <li>What you post stays yours. You let us show it in the app, in alerts and on shared links.</li>
      <li>Co-owners whom you invite can change everything on the listing.</li>
    </ul>
    <h2>What isn’t allowed</h2>
    <p>
      No hateful, harassing, sexual, misleading or illegal content, no spam, and no false claims or reports. Anyone
      signed in can report a listing or a post, and can block a business. Moderators can hide content, end a broadcast
      and remove an owner.
    </p>
    <h2>No guarantees</h2>
    <p>
      Flambeau is provided as it is. Alerts can be late or not arrive. As far as the law allows, we aren’t liable for
      what a business posts or does.
    </p>
    <p>See also our <a href="privacy">privacy page</a>. Questions go to ${renderMailLink(supportEmail)}.</p>
  `;
}

function renderPrivacy({ supportEmail }) {
  return html`
    <p class="muted">You can browse without an account. We show no ads, and we don’t sell your data.</p>
    <h2>Your location</h2>
    <p>
      The app reads your location only while it’s open, and sorts by distance on your phone. To load the map, it asks
      our database for the area on screen, which we don’t store.
    </p>
    <p>
      If you turn on nearby alerts, we store your latest position, rounded to about 100 meters. We ignore it after
      ${GO_LIVE.maxLocationAgeHours} hours, and delete it when you turn them off. Businesses never see who is nearby.
    </p>
    <h2>If you have an account</h2>
    <ul>
      <li>Your e-mail address, home city, alert settings and, if you add one, your name.</li>
      <li>
        The businesses that you follow, mute or block, and the events that you save. Businesses see only a count of
        followers.
      </li>
      <li>
        Each passkey’s public key, the kind of phone that added it, and when it was added and last used. Your face and
        fingerprint never reach us.
      </li>
      <li>Your phone’s notification token, until you sign out.</li>
      <li>Which alerts we sent you, for a few days at most, so that you don’t get too many.</li>
      <li>Reports that you send. Moderators can read them, and the business can’t.</li>
    </ul>
    <h2>If you claim or run a business</h2>
    <ul>
      <li>The role, phone number and proof photo in your claim, which only you and moderators can see.</li>
      <li>
        What you post, which is public. That includes a truck’s or pop-up’s stops, but not its home address. We remove
        location data from photos.
      </li>
      <li>Which account uploaded each photo and, for 30 days, started each broadcast.</li>
      <li>
        Moderators’ decisions about the business. Moderators and your co-owners can see your name and e-mail address.
      </li>
    </ul>
    <h2>Signing in and searching</h2>
    <p>
      A sign-in code is stored as a hash, and expires after ${SIGN_IN_CODE.lifetimeMinutes} minutes. To limit abuse, we
      briefly count requests under a hash of your e-mail or IP address. Searches go to our server to be answered, and we
      don’t store them.
    </p>
    <h2>On your phone</h2>
    <p>
      The app keeps your theme, recent searches, reminders and a copy of your map and schedule for use offline. Signing
      out clears your account’s copy.
    </p>
    <h2>Who handles data for us</h2>
    <ul>
      <li>
        Google runs our database, sign-in and servers (Firebase), and draws the map (Google Maps). Its logs include IP
        addresses.
      </li>
      <li>
        Sentry receives error reports with your phone’s model and system version. The app removes e-mail addresses,
        codes and coordinates from them.
      </li>
      <li>Our mail provider delivers sign-in codes. Apple and Google deliver notifications.</li>
    </ul>
    <h2>Your choices</h2>
    <p>
      Change your settings in Profile, or <a href="delete-account">delete your account</a>. For a copy of your data,
      write to ${renderMailLink(supportEmail)}.
    </p>
  `;
}

function renderAccountDeletion({ supportEmail }) {
  return html`
    <p class="muted">Deleting your Flambeau account takes effect at once, and can’t be undone.</p>
    <h2>In the app</h2>
    <ol>
      <li>Open <strong>Profile</strong>, and sign in.</li>
      <li>Tap <strong>Delete account</strong>, at the bottom.</li>
      <li>Tap <strong>Delete my account</strong>, and confirm.</li>
    </ol>
    <h2>Without the app</h2>
    <p>Write to ${renderMailLink(supportEmail)} from your account’s address, and we’ll delete it for you.</p>
    <h2>What goes</h2>
    <ul>
      <li>Your name, e-mail address, passkeys, notification token and any stored location.</li>
      <li>Your follows, saved events and blocks.</li>
      <li>Your pending claims, and every proof photo.</li>
      <li>
        If you are a business’s only owner: its specials, photos, menu and upcoming events and stops. It stops being
        live, and becomes unclaimed.
      </li>
    </ul>
    <h2>What stays</h2>
    <ul>
      <li>Business listings, and everything on a listing that has another owner.</li>
      <li>Decided claims, reports and moderators’ decisions, without your name, account or phone number.</li>
    </ul>
  `;
}

function renderContact({ supportEmail }) {
  return html`
    <p class="muted">For help with your account, a claim or your data, write to ${renderMailLink(supportEmail)}.</p>
    <h2>Something wrong on a listing?</h2>
    <p>Report it from the business’s page in the app. That goes straight to our moderators.</p>
    <h2>Is it your business?</h2>
    <p>Open its page in the app and claim it, at no charge. If someone else has claimed it, report that there.</p>
    <a class="button" href="mailto:${supportEmail}">Write to us</a>
  `;
}

/** `renderBody(config)` returns an `html` fragment. */
export const LEGAL_PAGES = [
  { path: '/terms', title: 'Terms of use', renderBody: renderTerms },
  { path: '/privacy', title: 'Privacy', renderBody: renderPrivacy },
  { path: '/delete-account', title: 'Delete your account', renderBody: renderAccountDeletion },
  { path: '/contact', title: 'Contact us', renderBody: renderContact },
];
