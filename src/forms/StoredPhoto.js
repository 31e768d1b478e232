import { Image } from 'expo-image';
import { useMemo } from 'react';
import useSessionServices from '../hooks/useSessionServices';

/** Shows the image at the API's `path`. It is never cached on disk, which the accounts of a phone share. */
export default function StoredPhoto({ path, ...imageProps }) {
  const { api } = useSessionServices();
  const source = useMemo(() => api.getImageSource(path), [api, path]);
  return <Image source={source} cachePolicy="memory" recyclingKey={path} {...imageProps} />;
}
