import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { isMobileBusiness } from '../../functions/shared/businesses';
import { findNearestNeighborhood } from '../../functions/shared/geo';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { profileFormSchema } from '../../functions/shared/schemas/business';
import { useSaveBusinessProfile } from '../../hooks/useBusinessWrites';
import { useCities } from '../../hooks/useCities';
import { toProfileForm } from '../../utils/profileForm';
import LocationField from '../location/LocationField';
import FormTextField from '../ui/FormTextField';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';
import BusinessEditorFrame from './BusinessEditorFrame';
import CategoryField from './CategoryField';
import TagsField from './TagsField';

export default function BusinessProfileForm({ business }) {
  const citiesQuery = useCities();
  const mutation = useSaveBusinessProfile(business);
  const form = useForm({ resolver: zodResolver(profileFormSchema), defaultValues: toProfileForm(business) });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const category = useController({ control, name: 'category', rules: { deps: ['location'] } }).field;
  const { field: location, fieldState: locationState } = useController({ control, name: 'location' });

  const city = citiesQuery.data?.find(({ id }) => id === business.cityId);
  const isMobile = isMobileBusiness({ category: category.value });
  const newNeighborhood =
    locationState.isDirty && location.value && city && findNearestNeighborhood(city, location.value);
  const draftFields = {
    name: name.trim() || business.name,
    category: category.value,
    neighborhood: newNeighborhood ? newNeighborhood.name : business.neighborhood,
  };

  return (
    <BusinessEditorFrame
      title="Edit profile"
      business={business}
      draftFields={draftFields}
      form={form}
      mutation={mutation}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        characterLimit={MAX_TEXT_LENGTH.businessName}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <CategoryField
        value={category.value}
        onChange={category.onChange}
        hint={isMobile && 'You appear on the map at your pop-up stops. People see your neighborhood, never an address.'}
      />
      <QueryView query={citiesQuery} isCompact skeleton={<Skeleton height={76} />}>
        {() => (
          <LocationField
            city={city}
            label={isMobile ? 'Home base (optional)' : 'Address'}
            value={location.value}
            onChange={location.onChange}
            error={locationState.error?.message}
          />
        )}
      </QueryView>
      <TagsField form={form} />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="website"
        label="Website (optional)"
        placeholder="https://example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </BusinessEditorFrame>
  );
}
