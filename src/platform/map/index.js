import { Platform } from 'react-native';
import PinMap from './PinMap';

export default function createMap({ hasGoogleMapsKey }) {
  // iOS uses Apple Maps. On Android a MapView without a Google Maps key crashes the app.
  return { PinMap: Platform.OS === 'ios' || hasGoogleMapsKey ? PinMap : null };
}
