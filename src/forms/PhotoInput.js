import { isAlertValue, isPhotoRequired } from '@prumo/domain/checklists';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import CameraGate from '../components/CameraGate';
import useIsVisible from '../hooks/useIsVisible';
import useSessionServices from '../hooks/useSessionServices';
import { getPhotoPath } from '../state/photos/files';
import { SIZES, useTheme } from '../theme';
import AnswerBadge from './AnswerBadge';
import CameraPanel from './CameraPanel';
import InputFrame from './InputFrame';
import PhotoFrame from './PhotoFrame';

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

function OptionalLabel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.optionalLabel, { backgroundColor: colors.ink }]}>
      <AppText variant="caption" color="paper">
        {t('camera.optional')}
      </AppText>
    </View>
  );
}

/** The in-app camera, then the photo of `photoKey`. `value` is the reading or check that the photo proves, or null. */
export default function PhotoInput({ task, value, photoKey, onChange, onCapturingChange, ...frameProps }) {
  const { t } = useTranslation();
  const isVisible = useIsVisible();
  const isOptional = !isPhotoRequired(task);
  // The corrective actions below the photo need the space.
  const isAlert = isAlertValue(task, value);

  return (
    <InputFrame task={task} showsGuidance={!isAlert} {...frameProps}>
      {value !== null && (
        <View style={styles.value}>
          <AnswerBadge task={task} answer={{ value }} />
        </View>
      )}
      {photoKey ? (
        <PhotoFrame isShort={isAlert}>
          <PhotoPreview photoKey={photoKey} onRetake={() => onChange(null)} />
        </PhotoFrame>
      ) : (
        <CameraGate explanation={t('camera.evidenceExplanation')} isOptional={isOptional}>
          {(onError) => (
            <PhotoFrame isShort={isAlert}>
              {isVisible && (
                <CameraPanel onError={onError} onPhotoSaved={onChange} onCapturingChange={onCapturingChange} />
              )}
              {isOptional && <OptionalLabel />}
            </PhotoFrame>
          )}
        </CameraGate>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  value: { alignSelf: 'center' },
  retake: { position: 'absolute', top: SIZES.gap, right: SIZES.gap },
  optionalLabel: {
    position: 'absolute',
    top: SIZES.gap,
    left: SIZES.gap,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: SIZES.controlRadius,
  },
});
