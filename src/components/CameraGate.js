import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAdapters from '../hooks/useAdapters';
import useSystemSettings from '../hooks/useSystemSettings';
import Banner from './Banner';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/**
 * Asks for the camera permission, then renders `children(onError)`, where `onError` goes to the Viewfinder.
 * A denial shows `explanation` with a link to system settings. With `isOptional`, a denial or failure is only a banner.
 */
export default function CameraGate({ explanation, isOptional = false, children }) {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const [status, setStatus] = useState('asking');
  const openSettings = useSystemSettings(() => setStatus('asking'));

  useEffect(() => {
    if (status === 'asking') camera.requestPermission().then(setStatus, () => setStatus('failed'));
  }, [camera, status]);

  if (status === 'asking') return <LoadingState />;
  if (status === 'granted') return children(() => setStatus('failed'));
  if (isOptional) {
    const [messageKey, onPress] =
      status === 'failed' ? ['camera.failedBanner', () => setStatus('asking')] : ['camera.deniedBanner', openSettings];
    return <Banner variant="info" icon="camera-off-outline" message={t(messageKey)} onPress={onPress} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        actionLabel={t('common.retry')}
        onAction={() => setStatus('asking')}
      />
    );
  }
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('camera.deniedTitle')}
      message={explanation}
      actionLabel={t('common.openSettings')}
      onAction={openSettings}
    />
  );
}
