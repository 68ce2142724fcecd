import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_TAG_COUNT } from '../../functions/shared/limits';
import { mergeTags } from '../../functions/shared/schemas/business';
import ChipGroup from '../ui/ChipGroup';
import FormTextField from '../ui/FormTextField';

/** Edits the form's `tags`. The text being typed is the form's `newTags`, so that saving includes it. */
export default function TagsField({ form }) {
  const { field } = useController({ control: form.control, name: 'tags' });
  const tags = field.value;

  async function addTypedTags() {
    if (!(await form.trigger('newTags'))) return;
    field.onChange(mergeTags(tags, form.getValues('newTags')));
    form.setValue('newTags', '', { shouldDirty: true });
  }

  return (
    <View style={styles.container}>
      <FormTextField
        control={form.control}
        name="newTags"
        label="Tags"
        placeholder={tags.length > 0 ? 'Add another' : 'crawfish, patio, dog friendly'}
        hint={`Up to ${MAX_TAG_COUNT} things people search for, separated by commas.`}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedTags}
      />
      {tags.length > 0 && (
        <ChipGroup
          options={tags.map((tag) => ({ value: tag, label: tag, icon: 'close', 'aria-label': `Remove ${tag}` }))}
          selectedValues={[]}
          onToggle={(removedTag) => field.onChange(tags.filter((tag) => tag !== removedTag))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
});
