import OrDivider from '../components/signIn/OrDivider';
import ChipGroup from '../components/ui/ChipGroup';
import InlineError from '../components/ui/InlineError';
import useWrite from '../hooks/useWrite';
import { signInThroughFunction } from '../services/sessionService';
import { getErrorMessage } from '../utils/errors';
import { DEMO_ACCOUNTS } from './demo/demoAccounts.js';

/** One-tap logins for the sign-in sheet. They call a function that only the emulator has. */
export default function DevLogins({ onSignedIn }) {
  const signIn = useWrite((firebase, accountId) =>
    signInThroughFunction(firebase, 'signInAsDemoAccount', { accountId }),
  );
  return (
    <>
      <OrDivider label="Development logins" />
      <ChipGroup
        options={DEMO_ACCOUNTS.map(({ id, label }) => ({ value: id, label, isDisabled: signIn.isPending }))}
        selectedValues={signIn.isPending ? [signIn.variables] : []}
        onToggle={(accountId) => signIn.mutate(accountId, { onSuccess: onSignedIn })}
      />
      <InlineError message={getErrorMessage(signIn.error)} />
    </>
  );
}
