import { useController } from 'react-hook-form';
import { isMobileBusiness } from '../../functions/shared/businesses';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import LocationField from '../location/LocationField';
import CategoryField from '../owner/CategoryField';
import FormTextField from '../ui/FormTextField';

/** The `listing` fields of `newListingFormSchema`. */
export default function ListingFields({ control, city }) {
  const category = useController({ control, name: 'listing.category' });
  const location = useController({ control, name: 'listing.location' });
  const isMobile = isMobileBusiness({ category: category.field.value });
  return (
    <>
      <FormTextField
        control={control}
        name="listing.name"
        label="Business name"
        characterLimit={MAX_TEXT_LENGTH.businessName}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <CategoryField
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <LocationField
        city={city}
        label={isMobile ? 'Home neighborhood' : 'Address'}
        hint={isMobile && 'We keep only the neighborhood. Your pin appears wherever you set up.'}
        value={location.field.value}
        onChange={location.field.onChange}
        error={location.fieldState.error?.message}
      />
    </>
  );
}
