import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import useSessionServices from '../hooks/useSessionServices';
import { getPhotoPath } from '../state/photos/files';

/** Shows a photo that this device has stored and not queued yet. */
export default function CapturedPhoto({ photoKey, ...imageProps }) {
  const { t } = useTranslation();
  const { adapters, userId } = useSessionServices();
  const source = { uri: adapters.photoFiles.getUri(getPhotoPath(userId, photoKey)) };
  return <Image source={source} alt={t('answer.photoTaken')} cachePolicy="memory" {...imageProps} />;
}
