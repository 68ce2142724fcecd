import Banner from '../ui/Banner';

/** Only owners and moderators can load a hidden business or event. Renders nothing for a visible one. */
export default function HiddenBanner({ content }) {
  if (!content.hidden) return null;
  return <Banner icon="eye-off" title="Hidden from the public" message={content.hiddenReason} />;
}
