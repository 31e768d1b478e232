import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../../theme';
import computeRegion from './computeRegion';

const getCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** A fixed map. Its gestures are off, so that the screen around it scrolls. */
export default function PinMap({ style, pins, circle }) {
  const { colorScheme } = useTheme();
  return (
    <MapView
      style={style}
      region={computeRegion(pins, circle)}
      userInterfaceStyle={colorScheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {circle && <Circle center={getCoordinate(circle)} radius={circle.radiusM} strokeColor={circle.color} />}
      {pins.map((pin) => (
        <Marker key={pin.id} coordinate={getCoordinate(pin)} title={pin.title} />
      ))}
    </MapView>
  );
}
