import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useAdapters from '../../hooks/useAdapters';
import useAsyncAction from '../../hooks/useAsyncAction';

/** Explains that reminders can be late and links to the system setting. Renders nothing while it is allowed. */
export default function ExactAlarmNotice() {
  const { t } = useTranslation();
  const { appState, crashReporter, exactAlarms } = useAdapters();
  const [isAllowed, setIsAllowed] = useState(true);
  const [openSettings] = useAsyncAction(exactAlarms.openSettings);

  useEffect(() => {
    const checkSetting = () => exactAlarms.isAllowed().then(setIsAllowed, crashReporter.recordError);
    checkSetting();
    return appState.subscribe((isForeground) => isForeground && checkSetting());
  }, [appState, crashReporter, exactAlarms]);

  if (isAllowed) return null;
  return (
    <>
      <Banner icon="alarm-off" message={t('notifications.exactAlarmsDenied')} />
      <Button variant="secondary" isCompact label={t('common.openSettings')} onPress={() => openSettings()} />
    </>
  );
}
