import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useSessionServices from '../hooks/useSessionServices';
import { selectUnsentPhotoPath } from '../state/photos/selectors';

/** Shows the photo from its file while it is unsent, and then from the API. It is never cached on the shared disk. */
export default function StoredPhoto({ photoKey, isThumbnail = false, ...imageProps }) {
  const { adapters, api } = useSessionServices();
  const unsentPath = useSelector((state) => selectUnsentPhotoPath(state, photoKey));
  const apiPath = `/media/${photoKey}${isThumbnail ? '/thumbnail' : ''}`;
  const source = useMemo(
    () => (unsentPath ? { uri: adapters.photoFiles.getUri(unsentPath) } : api.getImageSource(apiPath)),
    [adapters, api, apiPath, unsentPath],
  );
  return <Image source={source} cachePolicy="memory" recyclingKey={apiPath} {...imageProps} />;
}
