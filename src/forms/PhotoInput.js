import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import CameraGate from '../components/CameraGate';
import IconButton from '../components/IconButton';
import useAdapters from '../hooks/useAdapters';
import useIsVisible from '../hooks/useIsVisible';
import useSessionServices from '../hooks/useSessionServices';
import { getPhotoPath, storeCapturedPhoto } from '../state/checklists/photos';
import { SIZES, useTheme } from '../theme';

const WINDOW_HEIGHT_SHARE = 0.44;

function CameraPanel({ onError, onPhotoSaved }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const dispatch = useDispatch();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    const capture = await viewfinderRef.current.takePhoto();
    onPhotoSaved(await dispatch(storeCapturedPhoto(capture)));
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

/** The in-app camera, then the preview of the photo whose key is `value`, with a retake button. */
export default function PhotoInput({ value: photoKey, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { adapters, userId } = useSessionServices();
  const isVisible = useIsVisible();
  const frameStyle = [
    styles.frame,
    { height: useWindowDimensions().height * WINDOW_HEIGHT_SHARE, backgroundColor: colors.ink },
  ];

  if (photoKey) {
    const uri = adapters.photoFiles.getUri(getPhotoPath(userId, photoKey));
    return (
      <View style={frameStyle}>
        <Image
          source={{ uri }}
          alt={t('camera.preview')}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <Button
          isCompact
          icon="camera-retake-outline"
          label={t('camera.retake')}
          onPress={() => onChange(null)}
          style={styles.retake}
        />
      </View>
    );
  }
  return (
    <CameraGate explanation={t('camera.evidenceExplanation')}>
      {(onError) => (
        <View style={frameStyle}>{isVisible && <CameraPanel onError={onError} onPhotoSaved={onChange} />}</View>
      )}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SIZES.gap,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
  },
  torch: { position: 'absolute', top: SIZES.gap, right: SIZES.gap, borderRadius: SIZES.touchTarget / 2 },
  shutter: { width: 76, height: 76, borderWidth: 5, borderRadius: 38 },
  retake: { position: 'absolute', top: SIZES.gap, right: SIZES.gap },
});
