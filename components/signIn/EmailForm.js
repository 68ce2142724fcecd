import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { codeRequestSchema } from '../../functions/shared/schemas/signIn';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import FormTextField from '../ui/FormTextField';
import SubmitButton from '../ui/SubmitButton';

export default function EmailForm({ defaultEmail, isPrimary, onCodeSent }) {
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <SubmitButton
        mutation={codeRequest}
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="mail"
        label={codeRequest.isError ? 'Try again' : 'E-mail me a code'}
        onPress={submitEmail}
      />
    </>
  );
}
