import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/ui/FormTextField';
import Sheet from '../../components/ui/Sheet';
import SubmitButton from '../../components/ui/SubmitButton';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { displayNameSchema } from '../../functions/shared/schemas/profile';
import useEditorExit from '../../hooks/useEditorExit';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

export default function DisplayNameSheet() {
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName: useProfile().data?.displayName ?? '' },
  });
  const saveName = handleSubmit((changes) => updateProfile.mutate(changes));
  useEditorExit({
    isDirty: formState.isDirty,
    isSaved: updateProfile.isSuccess,
    isUnconfirmed: updateProfile.isUnconfirmed,
  });

  return (
    <Sheet title="Your name" subtitle="Only co-owners and moderators see it." isDirty={formState.isDirty}>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        characterLimit={MAX_TEXT_LENGTH.displayName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <SubmitButton mutation={updateProfile} label="Save name" onPress={saveName} />
    </Sheet>
  );
}
