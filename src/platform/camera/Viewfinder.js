import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const CAPTURE_QUALITY = 0.9;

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
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onQrCode ? ({ data }) => onQrCode(data) : undefined}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
