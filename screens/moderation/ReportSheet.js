import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ReportReasonField from '../../components/moderation/ReportReasonField';
import FormTextField from '../../components/ui/FormTextField';
import Sheet from '../../components/ui/Sheet';
import SubmitButton from '../../components/ui/SubmitButton';
import { TARGET_TYPES } from '../../constants/moderation';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { reportFormSchema } from '../../functions/shared/schemas/moderation';
import useEditorExit from '../../hooks/useEditorExit';
import { useSubmitReport } from '../../hooks/useReport';
import useToast from '../../hooks/useToast';

export default function ReportSheet({ route }) {
  const { reason = null, ...target } = route.params;
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason, details: '' },
  });
  const mutation = useSubmitReport(target, { onSuccess: () => showToast('Thanks. A moderator will take a look.') });
  const isDirty = Boolean(formState.dirtyFields.details);
  useEditorExit({ isDirty, isSaved: mutation.isSuccess, isUnconfirmed: mutation.isUnconfirmed });

  return (
    <Sheet
      title={`Report this ${TARGET_TYPES[target.targetType].label.toLowerCase()}`}
      subtitle="The business won’t see your name."
      isDirty={isDirty}
    >
      <ReportReasonField control={control} targetType={target.targetType} />
      <FormTextField
        control={control}
        name="details"
        label="Details"
        placeholder="What should the moderator know?"
        characterLimit={MAX_TEXT_LENGTH.reason}
        multiline
        inputStyle={styles.details}
      />
      <SubmitButton
        label="Send report"
        mutation={mutation}
        onPress={handleSubmit((values) => mutation.mutate(values))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the submit button fits a small phone without scrolling.
  details: { minHeight: 64 },
});
