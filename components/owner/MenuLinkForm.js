import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getMenuLink } from '../../functions/shared/photoLists';
import { menuLinkSchema } from '../../functions/shared/schemas/business';
import { useSaveMenuLink } from '../../hooks/useBusinessWrites';
import useEditorExit from '../../hooks/useEditorExit';
import useIsOnline from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import FormTextField from '../ui/FormTextField';
import Sheet from '../ui/Sheet';
import SubmitButton from '../ui/SubmitButton';

export default function MenuLinkForm({ business }) {
  const savedLink = getMenuLink(business);
  const isOnline = useIsOnline();
  const mutation = useSaveMenuLink(business.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(menuLinkSchema),
    defaultValues: { url: savedLink ?? '' },
  });
  useEditorExit({ isDirty: formState.isDirty, isSaved: mutation.isSuccess, isUnconfirmed: mutation.isUnconfirmed });

  return (
    <Sheet title="Menu PDF" subtitle="People open it from your page." isDirty={formState.isDirty}>
      <FormTextField
        control={control}
        name="url"
        label="Link"
        placeholder="https://example.com/menu.pdf"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton mutation={mutation} label="Save link" onPress={handleSubmit((values) => mutation.mutate(values))} />
      {savedLink && (
        <Button
          label="Remove link"
          variant="dangerText"
          isDisabled={!isOnline || mutation.isPending}
          onPress={() => mutation.mutate({ url: null })}
        />
      )}
    </Sheet>
  );
}
