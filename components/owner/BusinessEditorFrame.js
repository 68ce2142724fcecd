import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { describeBusiness } from '../../functions/shared/descriptions';
import useEditorExit from '../../hooks/useEditorExit';
import { getBusinessStatus } from '../../utils/statusLabels';
import BusinessRow from '../business/BusinessRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';
import Screen from '../ui/Screen';
import SubmitButton from '../ui/SubmitButton';

/**
 * What the profile and hours editors share: the preview of `business` with `draftFields` applied,
 * saving the react-hook-form `form` through `mutation`, and the guard for unsaved changes.
 */
export default function BusinessEditorFrame({ title, business, draftFields, form, mutation, children }) {
  const nowMs = useNowMs();
  const { errors, isDirty } = useFormState({ control: form.control });
  useEditorExit({ isDirty, isSaved: mutation.isSuccess });
  const draft = { ...business, ...draftFields };

  const footer = (
    <>
      <InlineError message={Object.keys(errors).length > 0 && 'Check the marked fields above'} />
      <SubmitButton
        mutation={mutation}
        label="Save changes"
        onPress={form.handleSubmit((values) => mutation.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={title} overline={business.name} footer={footer}>
      <View style={styles.preview}>
        <AppText variant="overline" color="textMuted">
          What people will see
        </AppText>
        <Card isList>
          <BusinessRow
            category={draft.category}
            photoPath={draft.photoUrls[0]}
            title={draft.name}
            subtitle={describeBusiness(draft)}
            status={getBusinessStatus(draft, nowMs)}
          />
        </Card>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 8 },
});
