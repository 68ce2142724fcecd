import { getPhotoPath } from '../../functions/shared/photoUrls';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

const TITLES_BY_PURPOSE = { gallery: 'Gallery photo', menu: 'Menu page', event: 'Event photo' };

/** Tells an owner why a moderator hid each of `photos`. Their images are not served, to owners either. */
export default function HiddenPhotoList({ photos, isDisabled, onDelete }) {
  if (photos.length === 0) return null;
  return (
    <Section title="Hidden by a moderator">
      <Card isList>
        {photos.map(({ id, purpose, hiddenReason }) => (
          <ListRow
            key={id}
            icon="eye-off"
            iconColor="error"
            title={TITLES_BY_PURPOSE[purpose]}
            subtitle={hiddenReason}
            accessory={
              <IconButton
                icon="trash-outline"
                label="Delete hidden photo"
                color="textMuted"
                isDisabled={isDisabled}
                onPress={() => onDelete(getPhotoPath(id))}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
