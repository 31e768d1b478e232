import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import getImageSource from '../state/monitoring/getImageSource';

/** Shows the image at the API's `path`. It is never cached on disk, which the accounts of a phone share. */
export default function StoredPhoto({ path, ...imageProps }) {
  const dispatch = useDispatch();
  const source = useMemo(() => dispatch(getImageSource(path)), [dispatch, path]);
  return <Image source={source} cachePolicy="memory" recyclingKey={path} {...imageProps} />;
}
