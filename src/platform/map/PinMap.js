import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../../theme';
import computeRegion from './computeRegion';

const getCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Without `isInteractive` its gestures are off, so that the screen around it scrolls. */
export default function PinMap({ style, pins, circle, isInteractive = false }) {
  const { colorScheme } = useTheme();
  const region = computeRegion(pins, circle);
  return (
    <MapView
      style={style}
      {...(isInteractive ? { initialRegion: region } : { region })}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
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
