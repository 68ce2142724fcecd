import InlineError from '../ui/InlineError';
import SubmitButton from '../ui/SubmitButton';

/** The submit button, with a notice of `errors`, since the field at fault may be scrolled out of view. */
export default function ClaimFormFooter({ errors, ...buttonProps }) {
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <>
      {hasErrors && <InlineError message="Check the highlighted fields above" />}
      <SubmitButton {...buttonProps} />
    </>
  );
}
