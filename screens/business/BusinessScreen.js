import BusinessPage from '../../components/business/BusinessPage';
import CoverQueryView from '../../components/business/CoverQueryView';
import { useBusinessPage } from '../../hooks/useDetailPages';

export default function BusinessScreen({ route }) {
  const query = useBusinessPage(route.params?.businessId);
  return (
    <CoverQueryView query={query} title="Place" unavailableMessage="This place was removed, or the link is incomplete.">
      {(business) => <BusinessPage key={business.id} query={query} />}
    </CoverQueryView>
  );
}
