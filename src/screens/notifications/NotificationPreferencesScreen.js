import { getTypePreference, listNotificationTypes } from '@prumo/domain/notifications';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SwitchField from '../../components/fields/SwitchField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useAsyncAction from '../../hooks/useAsyncAction';
import { saveTypePreference } from '../../state/notifications/thunks';
import { selectRecords } from '../../state/records/selectors';
import { selectMemberships } from '../../state/scope/selectors';
import PermissionNotice from './PermissionNotice';
import { SIZES } from '../../theme';

export default function NotificationPreferencesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector((state) => selectRecords(state, 'notificationPreference'));
  const roles = useSelector(selectMemberships).map((membership) => membership.role);
  const [handleChange] = useAsyncAction((type, isEnabled) => dispatch(saveTypePreference(type, isEnabled)));

  return (
    <Screen title={t('notifications.preferences.title')}>
      <ScrollContent>
        <PermissionNotice />
        <Card style={{ gap: SIZES.gutter }}>
          {listNotificationTypes(roles.length > 0 ? roles : ['staff']).map((type) => (
            <SwitchField
              key={type}
              label={t(`notifications.preferences.labels.${type}`)}
              hint={t(`notifications.preferences.hints.${type}`)}
              value={getTypePreference(preferences, type).isEnabled}
              onChange={(isEnabled) => handleChange(type, isEnabled)}
            />
          ))}
        </Card>
        <AppText variant="caption">{t('notifications.preferences.scopeNote')}</AppText>
        <AppText variant="caption">{t('notifications.preferences.delayNote')}</AppText>
      </ScrollContent>
    </Screen>
  );
}
