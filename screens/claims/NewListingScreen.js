import NewListingForm from '../../components/claims/NewListingForm';
import ErrorState from '../../components/ui/ErrorState';
import Screen from '../../components/ui/Screen';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useCities, useCurrentCity } from '../../hooks/useCities';

/** `name` prefills a new listing, and `previousClaim` a rejected one. */
export default function NewListingScreen({ route }) {
  const { name, previousClaim } = route.params;
  const citiesQuery = useCities();
  const currentCity = useCurrentCity().data;
  const city = citiesQuery.data?.find(({ id }) => id === previousClaim?.listing.cityId) ?? currentCity;

  if (city) return <NewListingForm city={city} name={name} previousClaim={previousClaim} />;
  return (
    <Screen title="Add your business">
      {citiesQuery.isLoading ? <SkeletonRows /> : <ErrorState onRetry={citiesQuery.retry} />}
    </Screen>
  );
}
