import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

export default function useIsCompactHeight() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
