import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import CameraGate from '../components/CameraGate';
import IconButton from '../components/IconButton';
import useAdapters from '../hooks/useAdapters';
import useIsVisible from '../hooks/useIsVisible';
import useSessionServices from '../hooks/useSessionServices';
import { getPhotoPath, storeCapturedPhoto } from '../state/photos/files';
import { SIZES, useTheme } from '../theme';
import AnswerBadge from './AnswerBadge';
import InputFrame from './InputFrame';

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

function PhotoPreview({ photoKey, onRetake }) {
  const { t } = useTranslation();
  const { adapters, userId } = useSessionServices();
  const uri = adapters.photoFiles.getUri(getPhotoPath(userId, photoKey));
  return (
    <>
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
        onPress={onRetake}
        style={styles.retake}
      />
    </>
  );
}

/** The in-app camera, then the photo of `photoKey`. `value` is the reading or check that the photo proves, or null. */
export default function PhotoInput({ task, value, photoKey, onChange, ...frameProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isVisible = useIsVisible();
  const frameStyle = [styles.frame, { backgroundColor: colors.ink }];

  return (
    <InputFrame task={task} {...frameProps}>
      {value !== null && (
        <View style={styles.value}>
          <AnswerBadge task={task} answer={{ value }} />
        </View>
      )}
      {photoKey ? (
        <View style={frameStyle}>
          <PhotoPreview photoKey={photoKey} onRetake={() => onChange(null)} />
        </View>
      ) : (
        <CameraGate explanation={t('camera.evidenceExplanation')}>
          {(onError) => (
            <View style={frameStyle}>{isVisible && <CameraPanel onError={onError} onPhotoSaved={onChange} />}</View>
          )}
        </CameraGate>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SIZES.gap,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
  },
  value: { alignSelf: 'center' },
  torch: { position: 'absolute', top: SIZES.gap, right: SIZES.gap, borderRadius: SIZES.touchTarget / 2 },
  shutter: { width: 76, height: 76, borderWidth: 5, borderRadius: 38 },
  retake: { position: 'absolute', top: SIZES.gap, right: SIZES.gap },
});
