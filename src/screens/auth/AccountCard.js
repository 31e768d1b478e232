import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { selectUnsentCount } from '../../state/queue/selectors';
import AccountIdentity from './AccountIdentity';

/** `reduxStore` belongs to the session of `account`, which need not be the active one. */
export default function AccountCard({ account, reduxStore, isActive, onPress }) {
  const { t } = useTranslation();
  const unsentCount = useSyncExternalStore(reduxStore.subscribe, () => selectUnsentCount(reduxStore.getState()));

  return (
    <Card aria-label={account.name} aria-selected={isActive} stripe={isActive ? 'done' : 'missed'} onPress={onPress}>
      <AccountIdentity account={account}>
        <Icon name={isActive ? 'chevron-right' : 'lock-outline'} color="secondaryText" />
      </AccountIdentity>
      {(isActive || unsentCount > 0) && (
        <Row isWrapped>
          {isActive && <Badge color="done" icon="check" label={t('auth.accounts.inUse')} />}
          {unsentCount > 0 && (
            <Badge color="pending" icon="cloud-upload-outline" label={t('sync.unsent', { count: unsentCount })} />
          )}
        </Row>
      )}
    </Card>
  );
}
