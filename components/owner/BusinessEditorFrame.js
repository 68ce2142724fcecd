import { useFormState } from 'react-hook-form';
import { useNowMs } from '../../contexts/ClockContext';
import { describeBusiness } from '../../functions/shared/descriptions';
import useEditorExit from '../../hooks/useEditorExit';
import { getBusinessStatus } from '../../utils/statusLabels';
import BusinessRow from '../business/BusinessRow';
import Card from '../ui/Card';
import FormFooter from '../ui/FormFooter';
import Screen from '../ui/Screen';
import EditorPreview from './EditorPreview';

/**
 * What the profile and hours editors share: the preview of `business` with `draftFields` applied,
 * saving the react-hook-form `form` through `mutation`, and the guard for unsaved changes.
 */
export default function BusinessEditorFrame({ title, business, draftFields, form, mutation, children }) {
  const nowMs = useNowMs();
  const { errors, isDirty } = useFormState({ control: form.control });
  useEditorExit({ isDirty, isSaved: mutation.isSuccess, isUnconfirmed: mutation.isUnconfirmed });
  const draft = { ...business, ...draftFields };

  const footer = (
    <FormFooter
      errors={errors}
      mutation={mutation}
      label="Save changes"
      onPress={form.handleSubmit((values) => mutation.mutate(values))}
    />
  );

  return (
    <Screen title={title} overline={business.name} footer={footer}>
      <EditorPreview>
        <Card isList>
          <BusinessRow
            category={draft.category}
            photoPath={draft.photoUrls[0]}
            title={draft.name}
            subtitle={describeBusiness(draft)}
            status={getBusinessStatus(draft, nowMs)}
          />
        </Card>
      </EditorPreview>
      {children}
    </Screen>
  );
}
