import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../state/connection/slice';

/** Tells whether the screen is focused and the app is in the foreground. */
export default function useIsVisible() {
  const isFocused = useIsFocused();
  return useSelector(selectIsForeground) && isFocused;
}
