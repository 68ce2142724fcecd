import Banner from '../ui/Banner';

/** Tells an owner why people cannot see `business`. Renders nothing for a visible one. */
export default function HiddenBusinessBanner({ business }) {
  if (!business.hidden) return null;
  const lines = [business.hiddenReason, 'People can’t see your page, posts or photos until a moderator restores it.'];
  return (
    <Banner icon="eye-off" color="error" title="Your listing is hidden" message={lines.filter(Boolean).join('\n')} />
  );
}
