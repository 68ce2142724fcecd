import Banner from '../ui/Banner';

/** Keeps the moderator's reason in view while the claim is redone. */
export default function RejectionNotice({ claim }) {
  if (claim?.status !== 'rejected') return null;
  return <Banner icon="chatbubble-ellipses" title="Why your last claim wasn’t approved" message={claim.reason} />;
}
