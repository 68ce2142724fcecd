import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { claimFormSchema } from '../../functions/shared/schemas/claims';
import { useSubmitClaim } from '../../hooks/useClaims';
import { getClaimantDefaults } from '../../utils/claims';
import Card from '../ui/Card';
import FormFooter from '../ui/FormFooter';
import Screen from '../ui/Screen';
import ClaimantFields from './ClaimantFields';
import ListingRow from './ListingRow';
import RejectionNotice from './RejectionNotice';

export default function ClaimForm({ business, previousClaim }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(claimFormSchema),
    defaultValues: getClaimantDefaults(previousClaim),
  });
  const mutation = useSubmitClaim({ isDirty: formState.isDirty });
  const submitForm = handleSubmit((values) => mutation.mutate({ ...values, businessId: business.id }));

  return (
    <Screen
      overline="Always free"
      title="Claim your listing"
      footer={<FormFooter errors={formState.errors} label="Submit claim" mutation={mutation} onPress={submitForm} />}
    >
      <Card isList>
        <ListingRow business={business} />
      </Card>
      <RejectionNotice claim={previousClaim} />
      <ClaimantFields control={control} />
    </Screen>
  );
}
