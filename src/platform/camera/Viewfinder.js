import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const CAPTURE_QUALITY = 0.9;
// Android otherwise decodes and rotates the sensor's full resolution, at 4 bytes a pixel, and fails when memory is low.
// It falls back to the nearest supported size. iOS accepts only the names of its presets.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

export default function Viewfinder({ ref, style, isTorchOn = false, onReady, onError, onQrCode }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Processing applies the EXIF orientation, so `width` and `height` are those of the upright photo.
      const options = { quality: CAPTURE_QUALITY, exif: false, skipProcessing: false };
      const { uri, width, height } = await cameraRef.current.takePictureAsync(options);
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onQrCode ? ({ data }) => onQrCode(data) : undefined}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
