import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useRuntime from '../../hooks/useRuntime';
import useSystemSettings from '../../hooks/useSystemSettings';

/** Explains a denied notification permission and links to the system settings. Renders nothing otherwise. */
export default function PermissionNotice() {
  const { t } = useTranslation();
  const { adapters, notifier } = useRuntime();
  const [permission, setPermission] = useState(null);
  const checkPermission = useCallback(() => {
    notifier.requestPermission().then(setPermission, adapters.crashReporter.recordError);
  }, [adapters, notifier]);
  const openSettings = useSystemSettings(checkPermission);
  useEffect(checkPermission, [checkPermission]);

  if (permission === null || permission === 'granted') return null;
  return (
    <>
      <Banner icon="bell-off-outline" message={t('notifications.permissionDenied')} />
      <Button variant="secondary" isCompact label={t('common.openSettings')} onPress={openSettings} />
    </>
  );
}
