import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PhotoField from '../photos/PhotoField';
import ChipGroup from '../ui/ChipGroup';
import FormTextField from '../ui/FormTextField';

const ROLE_OPTIONS = ['Owner', 'Manager', 'Marketing'].map((role) => ({ value: role, label: role }));

/** The fields of `claimFormSchema`. */
export default function ClaimantFields({ control }) {
  return (
    <>
      <View style={styles.role}>
        <FormTextField
          control={control}
          name="role"
          label="Your role"
          placeholder="What you do there"
          autoComplete="organization-title"
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <ChipGroup options={ROLE_OPTIONS} selectedValues={[field.value]} onToggle={field.onChange} />
          )}
        />
      </View>
      <FormTextField
        control={control}
        name="phone"
        label="Business phone"
        hint="A moderator may call to confirm that it’s you."
        inputMode="tel"
        autoComplete="tel"
      />
      <Controller
        control={control}
        name="proof"
        render={({ field, fieldState: { error } }) => (
          <PhotoField
            label="Proof photo"
            hint="A license, permit or bill with the business’s name. Only moderators see it."
            uri={field.value?.uri}
            onChange={field.onChange}
            error={(error?.base64 ?? error)?.message}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  role: { gap: 8 },
});
