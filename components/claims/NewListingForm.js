import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useConfirmation } from '../../contexts/DialogContext';
import { newListingFormSchema } from '../../functions/shared/schemas/claims';
import { useSimilarListings, useSubmitClaim } from '../../hooks/useClaims';
import { getClaimantDefaults, getListingDefaults, getStoredPosition } from '../../utils/claims';
import AppText from '../ui/AppText';
import FormFooter from '../ui/FormFooter';
import Screen from '../ui/Screen';
import ClaimantFields from './ClaimantFields';
import ListingFields from './ListingFields';
import RejectionNotice from './RejectionNotice';
import SimilarListings from './SimilarListings';

export default function NewListingForm({ city, name, previousClaim }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newListingFormSchema),
    defaultValues: { listing: getListingDefaults({ previousClaim, name }), ...getClaimantDefaults(previousClaim) },
  });
  const listing = useWatch({ control, name: 'listing' });
  const similar = useSimilarListings({
    cityId: city.id,
    name: listing.name,
    position: getStoredPosition(city, listing),
  });
  const mutation = useSubmitClaim({ isDirty: formState.isDirty });

  function confirmDifferentBusiness() {
    return requestConfirmation({
      title: 'Is yours a different business?',
      message: `${similar.listings[0].name} is already listed close by. A duplicate won’t be approved.`,
      confirmLabel: 'Yes, add mine',
      cancelLabel: 'Let me check',
    });
  }

  const submitForm = handleSubmit(async (values) => {
    if (similar.listings.length > 0 && !(await confirmDifferentBusiness())) return;
    mutation.mutate({
      ...values,
      listing: { ...values.listing, cityId: city.id },
      ...(previousClaim && { businessId: previousClaim.businessId }),
    });
  });

  return (
    <Screen
      overline={city.name}
      title="Add your business"
      footer={
        <FormFooter
          errors={formState.errors}
          label="Submit for review"
          mutation={mutation}
          isDisabled={similar.isLoading}
          onPress={submitForm}
        />
      }
    >
      <RejectionNotice claim={previousClaim} />
      <ListingFields control={control} city={city} />
      <SimilarListings
        query={similar}
        message="If it’s yours, claim it instead and keep its followers."
        onSelect={({ id }) => navigation.navigate('Claim', { businessId: id })}
      />
      <AppText role="heading" variant="section">
        Show us it’s yours
      </AppText>
      <ClaimantFields control={control} />
    </Screen>
  );
}
