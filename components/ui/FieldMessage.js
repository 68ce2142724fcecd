import AppText from './AppText';
import InlineError from './InlineError';

/** The line below a field: its error, or else its hint. */
export default function FieldMessage({ hint, error }) {
  if (error) return <InlineError message={error} />;
  if (!hint) return null;
  return (
    <AppText variant="detail" color="textMuted">
      {hint}
    </AppText>
  );
}
