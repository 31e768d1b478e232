import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import IconButton from '../components/IconButton';
import useAdapters from '../hooks/useAdapters';
import { storeCapturedPhoto } from '../state/photos/files';
import { SIZES, useTheme } from '../theme';

/**
 * The viewfinder with its shutter and torch, inside a PhotoFrame. `onPhotoSaved` receives the `photoKey`.
 * `onCapturingChange` receives true at the shutter, and false once the photo is saved or has failed.
 */
export default function CameraPanel({ onError, onPhotoSaved, onCapturingChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const dispatch = useDispatch();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    onCapturingChange?.(true);
    try {
      const capture = await viewfinderRef.current.takePhoto();
      onPhotoSaved(await dispatch(storeCapturedPhoto(capture)));
    } finally {
      onCapturingChange?.(false);
    }
  }

  return (
    <>
      <camera.Viewfinder
        ref={viewfinderRef}
        style={StyleSheet.absoluteFill}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
        color="onHeader"
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, { backgroundColor: colors.backdrop }]}
      />
      <IconButton
        icon="camera"
        label={t('camera.takePhoto')}
        color="ink"
        disabled={!isReady}
        onPress={takePhoto}
        style={[styles.shutter, { backgroundColor: colors.paper, borderColor: colors.backdrop }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  torch: { position: 'absolute', top: SIZES.gap, right: SIZES.gap, borderRadius: SIZES.touchTarget / 2 },
  shutter: { width: 76, height: 76, borderWidth: 5, borderRadius: 38 },
});
