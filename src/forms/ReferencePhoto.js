import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import useSessionServices from '../hooks/useSessionServices';
import { getPhotoPath, getReferencePhotoPath } from '../state/photos/files';

/** Shows a task's reference photo from its downloaded or captured file, and otherwise from the API. */
export default function ReferencePhoto({ photoKey, ...imageProps }) {
  const { t } = useTranslation();
  const { adapters, api, userId } = useSessionServices();
  const { hasFile, getUri } = adapters.photoFiles;
  const path = [getReferencePhotoPath(userId, photoKey), getPhotoPath(userId, photoKey)].find(hasFile);
  const source = path ? { uri: getUri(path) } : api.getImageSource(`/reference-photos/${photoKey}`);
  return <Image source={source} alt={t('guidance.referencePhoto')} cachePolicy="memory" {...imageProps} />;
}
