import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';
import PhotoListEditor from '../../components/photos/PhotoListEditor';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import { getMenuLink } from '../../functions/shared/photoLists';

function describeMenuLink(link) {
  return link ? `Linked from ${new URL(link).hostname}` : 'Link to a menu that’s already online';
}

export default function MenuScreen({ navigation, route }) {
  const { businessId } = route.params;
  return (
    <OwnedBusinessGate businessId={businessId} title="Menu">
      {(business) => (
        <PhotoListEditor business={business} purpose="menu">
          <Card isList>
            <ListRow
              icon="link"
              title="Menu PDF"
              subtitle={describeMenuLink(getMenuLink(business))}
              onPress={() => navigation.navigate('MenuLinkEditor', { businessId })}
            />
          </Card>
        </PhotoListEditor>
      )}
    </OwnedBusinessGate>
  );
}
