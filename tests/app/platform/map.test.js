import './nativeModules';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import createMap from '../../../src/platform/map';
import computeRegion from '../../../src/platform/map/computeRegion';

const PIN = { id: 'answer-1', lat: -23.55, lng: -46.63, title: 'Geladeira' };

test('without a Google Maps key only iOS has a map', () => {
  const { PinMap } = createMap({ hasGoogleMapsKey: false });

  expect(PinMap).toEqual(Platform.select({ android: null, ios: expect.any(Function) }));
});

test('PinMap centres on a single pin', () => {
  const { PinMap } = createMap({ hasGoogleMapsKey: true });

  render(<PinMap pins={[PIN]} />);

  expect(screen.UNSAFE_getByType(MapView).props.region).toMatchObject({
    latitude: expect.closeTo(-23.55, 6),
    longitude: expect.closeTo(-46.63, 6),
  });
});

test("computeRegion spans a pin that lies outside the store's circle", () => {
  const region = computeRegion([PIN], { lat: -23.65, lng: -46.63, radiusM: 100 });

  expect(region).toMatchObject({ latitude: expect.closeTo(-23.6, 4), latitudeDelta: expect.closeTo(0.1527, 4) });
});

test('computeRegion limits the span for a pin on the other side of the globe', () => {
  expect(computeRegion([PIN, { lat: 35.68, lng: 139.69 }]).longitudeDelta).toBe(120);
});
