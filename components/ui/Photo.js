import { Image } from 'expo-image';
import { useDependencies } from '../../contexts/DependenciesContext';
import { resolvePhotoUrl } from '../../functions/shared/photoUrls';

const FADE_DURATION_MS = 200;

/** An uploaded photo that fades in. `path` is an entry of `photoUrls`. */
export default function Photo({ path, isThumbnail, ...imageProps }) {
  const { config } = useDependencies();
  const uri = resolvePhotoUrl(config.webBaseUrl, path, { isThumbnail });
  return <Image source={{ uri }} recyclingKey={uri} transition={FADE_DURATION_MS} contentFit="cover" {...imageProps} />;
}
