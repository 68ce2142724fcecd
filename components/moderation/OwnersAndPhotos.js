import { summarizeTarget } from '../../functions/shared/moderation';
import { useOwnersAndPhotos } from '../../hooks/useModeration';
import Card from '../ui/Card';
import ExpandableList from '../ui/ExpandableList';
import ListRow from '../ui/ListRow';
import QueryView from '../ui/QueryView';
import Section from '../ui/Section';
import SkeletonRows from '../ui/SkeletonRows';
import ActionButton from './ActionButton';
import TargetRow from './TargetRow';

const INITIAL_PHOTO_COUNT = 4;

export default function OwnersAndPhotos({ businessId }) {
  const query = useOwnersAndPhotos(businessId);

  function renderOwner({ id, name }) {
    const target = { businessId, targetType: 'owner', targetId: id, targetSummary: name ?? 'Deleted account' };
    return (
      <ListRow
        key={id}
        icon="person"
        title={target.targetSummary}
        accessory={<ActionButton action="revoke_owner" label="Remove" variant="dangerText" target={target} />}
      />
    );
  }

  function renderPhoto(photo) {
    const { id, hiddenReason } = photo;
    const target = {
      businessId,
      targetType: 'photo',
      targetId: id,
      targetSummary: summarizeTarget('photo', photo),
      hiddenReason,
    };
    return <TargetRow key={id} target={target} />;
  }

  function renderSections({ owners, photos }) {
    return (
      <>
        {photos.length > 0 && (
          <Section title="Photos">
            <Card isList>
              <ExpandableList
                items={photos}
                initialCount={INITIAL_PHOTO_COUNT}
                noun="photos"
                renderItem={renderPhoto}
              />
            </Card>
          </Section>
        )}
        <Section title="Owners">
          <Card isList>
            {owners.length > 0 ? (
              owners.map(renderOwner)
            ) : (
              <ListRow icon="person-outline" title="Unclaimed" subtitle="Nobody manages this listing." />
            )}
          </Card>
        </Section>
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
      {renderSections}
    </QueryView>
  );
}
