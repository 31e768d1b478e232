const METERS_PER_DEGREE = 111_000;
const PIN_RADIUS_M = 100;
const MARGIN_FACTOR = 1.5;
// MapKit raises an exception for a span that exceeds the globe.
const MAX_SPAN_DEGREES = 120;

function computeExtent(areas, axis) {
  const min = Math.min(...areas.map((area) => area[axis] - area.radiusM / METERS_PER_DEGREE));
  const max = Math.max(...areas.map((area) => area[axis] + area.radiusM / METERS_PER_DEGREE));
  return [(min + max) / 2, Math.min((max - min) * MARGIN_FACTOR, MAX_SPAN_DEGREES)];
}

/** Returns the react-native-maps region that shows each of `pins` and, when given, all of `circle`. */
export default function computeRegion(pins, circle) {
  const areas = pins.map((pin) => ({ ...pin, radiusM: PIN_RADIUS_M })).concat(circle ?? []);
  const [latitude, latitudeDelta] = computeExtent(areas, 'lat');
  const [longitude, longitudeDelta] = computeExtent(areas, 'lng');
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
