import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Fill from '../components/Fill';
import Icon from '../components/Icon';
import Sheet from '../components/Sheet';
import Touchable from '../components/Touchable';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES, useTheme } from '../theme';
import PhotoFrame from './PhotoFrame';
import ReferencePhoto from './ReferencePhoto';

/** The start of the task's instructions and its reference photo. A tap shows both in full. */
export default function TaskGuidance({ task: { title, instructions, referencePhotoKey } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const [isOpen, setIsOpen] = useState(false);
  if (!instructions && !referencePhotoKey) return null;

  return (
    <>
      <Touchable
        aria-label={t('guidance.open')}
        onPress={() => setIsOpen(true)}
        style={[styles.summary, { backgroundColor: colors.surface }]}
      >
        {referencePhotoKey ? (
          <ReferencePhoto photoKey={referencePhotoKey} style={[styles.thumbnail, isCompact && styles.smallThumbnail]} />
        ) : (
          <Icon name="information-outline" color="primary" size={20} />
        )}
        <Fill>
          <AppText variant="caption" color="text" numberOfLines={isCompact ? 2 : 3}>
            {instructions ?? t('guidance.referencePhoto')}
          </AppText>
        </Fill>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {instructions ? <AppText>{instructions}</AppText> : null}
          {referencePhotoKey && (
            <PhotoFrame style={styles.photo}>
              <ReferencePhoto photoKey={referencePhotoKey} contentFit="contain" style={StyleSheet.absoluteFill} />
            </PhotoFrame>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: SIZES.controlRadius,
  },
  thumbnail: { width: 64, height: 64, borderRadius: 8 },
  smallThumbnail: { width: 36, height: 36 },
  photo: { aspectRatio: 1 },
});
