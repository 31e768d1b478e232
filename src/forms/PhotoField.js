import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import CameraGate from '../components/CameraGate';
import FieldFrame from '../components/fields/FieldFrame';
import CameraPanel from './CameraPanel';
import CapturedPhoto from './CapturedPhoto';
import PhotoFrame from './PhotoFrame';

/** Takes, shows and removes a photo. `value` is its key, or null. `children` are shown above the button. */
export default function PhotoField({
  value: photoKey,
  onChange,
  addLabel,
  photoComponent: Photo = CapturedPhoto,
  children,
  ...frameProps
}) {
  const { t } = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);

  function keepPhoto(capturedKey) {
    setIsCapturing(false);
    onChange(capturedKey);
  }

  function getAction() {
    if (isCapturing) return { label: t('common.cancel'), onPress: () => setIsCapturing(false) };
    if (photoKey) return { icon: 'close', label: t('templates.removePhoto'), onPress: () => onChange(null) };
    return { icon: 'camera-plus-outline', label: addLabel ?? t('run.addPhoto'), onPress: () => setIsCapturing(true) };
  }

  return (
    <FieldFrame {...frameProps}>
      {photoKey && (
        <PhotoFrame>
          <Photo photoKey={photoKey} contentFit="contain" style={StyleSheet.absoluteFill} />
        </PhotoFrame>
      )}
      {isCapturing && (
        <CameraGate isOptional>
          {(onError) => (
            <PhotoFrame style={styles.viewfinder}>
              <CameraPanel onError={onError} onPhotoSaved={keepPhoto} />
            </PhotoFrame>
          )}
        </CameraGate>
      )}
      {!isCapturing && children}
      <Button variant="secondary" isCompact {...getAction()} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  viewfinder: { minHeight: 260 },
});
