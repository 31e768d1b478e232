import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useRuntime from '../../hooks/useRuntime';
import useSystemSettings from '../../hooks/useSystemSettings';
import ExactAlarmNotice from './ExactAlarmNotice';

/** Explains a system setting that blocks or delays notifications, and links to it. Renders nothing otherwise. */
export default function PermissionNotice() {
  const { t } = useTranslation();
  const { adapters, notifier } = useRuntime();
  const [permission, setPermission] = useState(null);
  const checkPermission = useCallback(() => {
    notifier.requestPermission().then(setPermission, adapters.crashReporter.recordError);
  }, [adapters, notifier]);
  const openSettings = useSystemSettings(checkPermission);
  useEffect(checkPermission, [checkPermission]);

  if (permission === null) return null;
  if (permission === 'granted') return <ExactAlarmNotice />;
  return (
    <>
      <Banner icon="bell-off-outline" message={t('notifications.permissionDenied')} />
      <Button variant="secondary" isCompact label={t('common.openSettings')} onPress={openSettings} />
    </>
  );
}
