import InlineError from './InlineError';
import SubmitButton from './SubmitButton';

/** A SubmitButton with a summary of the form's `errors`, since an invalid field may be scrolled out of view. */
export default function FormFooter({ errors, ...buttonProps }) {
  return (
    <>
      {Object.keys(errors).length > 0 && <InlineError message="Check the marked fields" />}
      <SubmitButton {...buttonProps} />
    </>
  );
}
