import { formatCount } from '../../functions/shared/formatting';
import { getMenuLink, listPhotoPaths } from '../../functions/shared/photoLists';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Section from '../ui/Section';
import LinkRow from './LinkRow';
import PhotoStrip from './PhotoStrip';

const PHOTO_SIZE = { width: 148, height: 148 };
const MENU_PAGE_SIZE = { width: 112, height: 148 };

function renderCount(paths, noun) {
  return (
    paths.length > 0 && (
      <AppText variant="detail" color="textMuted">
        {formatCount(paths.length, noun)}
      </AppText>
    )
  );
}

/** The menu and the photos, each only if the business has any. */
export default function MediaSections({ business }) {
  const photoPaths = listPhotoPaths(business, 'gallery');
  const menuPaths = listPhotoPaths(business, 'menu');
  const menuLink = getMenuLink(business);
  return (
    <>
      {business.menuUrls.length > 0 && (
        <Section title="Menu" accessory={renderCount(menuPaths, 'page')}>
          {menuPaths.length > 0 && (
            <PhotoStrip business={business} photoPaths={menuPaths} noun="Menu page" tileSize={MENU_PAGE_SIZE} />
          )}
          {menuLink && (
            <Card isList>
              <LinkRow icon="document-text" title="Open the menu" url={menuLink} />
            </Card>
          )}
        </Section>
      )}
      {photoPaths.length > 0 && (
        <Section title="Photos" accessory={renderCount(photoPaths, 'photo')}>
          <PhotoStrip business={business} photoPaths={photoPaths} noun="Photo" tileSize={PHOTO_SIZE} />
        </Section>
      )}
    </>
  );
}
