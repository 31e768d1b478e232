import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import CameraGate from '../../../components/CameraGate';
import FieldFrame from '../../../components/fields/FieldFrame';
import CameraPanel from '../../../forms/CameraPanel';
import PhotoFrame from '../../../forms/PhotoFrame';
import ReferencePhoto from '../../../forms/ReferencePhoto';

/** Takes, shows and removes a task's reference photo. `value` is its key, or null. */
export default function ReferencePhotoField({ value: photoKey, onChange }) {
  const { t } = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);

  function keepPhoto(capturedKey) {
    setIsCapturing(false);
    onChange(capturedKey);
  }

  function getAction() {
    if (isCapturing) return { label: t('common.cancel'), onPress: () => setIsCapturing(false) };
    if (photoKey) return { icon: 'close', label: t('templates.removePhoto'), onPress: () => onChange(null) };
    return { icon: 'camera-plus-outline', label: t('templates.addPhoto'), onPress: () => setIsCapturing(true) };
  }

  return (
    <FieldFrame label={t('guidance.referencePhoto')} hint={t('templates.referencePhotoHint')}>
      {photoKey && (
        <PhotoFrame>
          <ReferencePhoto photoKey={photoKey} contentFit="contain" style={StyleSheet.absoluteFill} />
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
      <Button variant="secondary" isCompact {...getAction()} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  viewfinder: { minHeight: 260 },
});
