import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import AppText from '../../components/ui/AppText';
import ChipGroup from '../../components/ui/ChipGroup';
import FormTextField from '../../components/ui/FormTextField';
import Sheet from '../../components/ui/Sheet';
import SubmitButton from '../../components/ui/SubmitButton';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { reasonFormSchema } from '../../functions/shared/schemas/moderation';
import useEditorExit from '../../hooks/useEditorExit';
import { useModeratorAction } from '../../hooks/useModeration';
import { getReasonPrompt } from '../../utils/reasonPrompts';

export default function ModerationReasonSheet({ route }) {
  const { action, target } = route.params;
  const { title, submitLabel, hint, suggestions } = getReasonPrompt(action, target.targetType);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  const mutation = useModeratorAction(action, target);
  const suggestionOptions = suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }));
  useEditorExit({ isDirty: formState.isDirty, isSaved: mutation.isSuccess, isUnconfirmed: mutation.isUnconfirmed });

  return (
    <Sheet title={title} subtitle={target.targetSummary} isDirty={formState.isDirty}>
      <FormTextField control={control} name="reason" label="Reason" characterLimit={MAX_TEXT_LENGTH.reason} multiline />
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <ChipGroup options={suggestionOptions} selectedValues={[field.value]} onToggle={field.onChange} />
        )}
      />
      <AppText color="textMuted">{hint}</AppText>
      <SubmitButton
        variant="danger"
        label={submitLabel}
        mutation={mutation}
        onPress={handleSubmit((values) => mutation.mutate(values))}
      />
    </Sheet>
  );
}
