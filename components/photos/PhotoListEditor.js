import { PHOTO_LIST_DETAILS } from '../../constants/photoListDetails';
import useEditorExit from '../../hooks/useEditorExit';
import usePhotoList from '../../hooks/usePhotoList';
import usePhotoUploads from '../../hooks/usePhotoUploads';
import HiddenBusinessBanner from '../owner/HiddenBusinessBanner';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import HiddenPhotoList from './HiddenPhotoList';
import PhotoGrid from './PhotoGrid';
import PhotoListFooter from './PhotoListFooter';

/** Edits the photos of `business` whose `purpose` is 'gallery' or 'menu'. `children` go above them. */
export default function PhotoListEditor({ business, purpose, children }) {
  const details = PHOTO_LIST_DETAILS[purpose];
  const photoList = usePhotoList(business, purpose);
  const uploadQueue = usePhotoUploads({ businessId: business.id, purpose, listedPaths: photoList.paths });
  useEditorExit({ isDirty: uploadQueue.hasUnsavedPhotos, isSaved: false, isUnconfirmed: uploadQueue.isUnconfirmed });

  const counter = (
    <AppText variant="detail" color="textMuted">
      {photoList.usedCount} of {photoList.maxCount}
    </AppText>
  );

  return (
    <Screen
      title={details.title}
      overline={business.name}
      footer={<PhotoListFooter photoList={photoList} uploadQueue={uploadQueue} details={details} />}
    >
      <HiddenBusinessBanner business={business} />
      {children}
      <HiddenPhotoList
        photos={photoList.hiddenPhotos}
        isDisabled={photoList.isDisabled}
        onDelete={photoList.confirmAndDelete}
      />
      {photoList.paths.length + uploadQueue.unlistedUploads.length > 0 ? (
        <Section title={details.sectionTitle} accessory={counter}>
          <AppText color="textMuted">{details.hint}</AppText>
          <PhotoGrid
            paths={photoList.paths}
            uploadQueue={uploadQueue}
            details={details}
            selectedPath={photoList.selectedPath}
            onSelect={photoList.selectPhoto}
          />
        </Section>
      ) : (
        <EmptyState hasMarkers={false} {...details.emptyState} />
      )}
    </Screen>
  );
}
