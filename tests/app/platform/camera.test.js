import nativeModules from './nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import camera from '../../../src/platform/camera';

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = nativeModules.camera;

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('requestPermission maps the response %j to %s', async (response, expectedPermission) => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test('requestPermission makes no request once the permission is granted', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await camera.requestPermission()).toBe('granted');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('takePhoto returns the size of the photo after its rotation is applied', async () => {
  // Android rotates the sensor's landscape bitmap only when both options are off.
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async ({ exif, skipProcessing }) => ({
    uri: 'file:///capture.jpg',
    format: 'jpg',
    ...(exif || skipProcessing ? { width: 4000, height: 3000 } : { width: 3000, height: 4000 }),
  }));
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} />);

  expect(await ref.current.takePhoto()).toEqual({ uri: 'file:///capture.jpg', width: 3000, height: 4000 });
});

test("Viewfinder limits Android's picture size and leaves the iOS preset alone", () => {
  render(<camera.Viewfinder />);

  expect(screen.root.props.pictureSize).toBe(Platform.select({ android: '2048x1536', ios: undefined }));
});

test('Viewfinder passes the text of a scanned code to onQrCode', () => {
  const onQrCode = jest.fn();
  render(<camera.Viewfinder onQrCode={onQrCode} />);

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: 'label-1' } });

  expect(onQrCode).toHaveBeenCalledWith('label-1');
});

test('Viewfinder does not run the scanner without onQrCode', () => {
  render(<camera.Viewfinder />);

  expect(screen.root).toHaveProp('barcodeScannerEnabled', false);
});

test('Viewfinder turns the torch on', () => {
  render(<camera.Viewfinder isTorchOn />);

  expect(screen.root).toHaveProp('enableTorch', true);
});

test('Viewfinder passes a mount failure to onError as an Error', () => {
  const onError = jest.fn();
  render(<camera.Viewfinder onError={onError} />);

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
