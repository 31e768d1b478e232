import { getCertificateStatus, getTaxIdRoot } from '@prumo/domain/invoices';
import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SwitchField from '../../../components/fields/SwitchField';
import Row from '../../../components/Row';
import useActiveStore from '../../../hooks/useActiveStore';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { deleteCertificate, setAwarenessEnabled } from '../../../state/invoices/thunks';
import { SIZES } from '../../../theme';

const BADGES_BY_STATUS = {
  valid: { labelKey: 'certificates.validUntil', color: 'done', icon: 'check' },
  expiring: { labelKey: 'certificates.expiresOn', color: 'pending', icon: 'clock-outline' },
  expired: { labelKey: 'certificates.expiredOn', color: 'late', icon: 'alert-outline' },
};

export default function CertificateCard({ certificate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatDate, formatTaxId } = useFormatters();
  const { companyId, timezone } = useActiveStore();
  const { labelKey, color, icon } = BADGES_BY_STATUS[getCertificateStatus(certificate.expiresAt, useNow())];
  const expiryDate = formatDate(getLocalDate(certificate.expiresAt, timezone));
  const storeNames = useCompanyStores()
    .filter((store) => store.taxId?.startsWith(getTaxIdRoot(certificate.taxId)))
    .map((store) => store.name);

  const [changeAwareness, isChangingAwareness] = useAsyncAction(async (isEnabled) => {
    const confirmation = {
      title: t('certificates.awarenessTitle'),
      message: t('certificates.awarenessMessage'),
      confirmLabel: t('certificates.turnOn'),
    };
    if (isEnabled && !(await requestConfirmation(confirmation))) return;
    await dispatch(setAwarenessEnabled(companyId, certificate.id, isEnabled));
  });

  async function removeCertificate() {
    const confirmation = {
      title: t('certificates.deleteTitle'),
      message: t('certificates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) await dispatch(deleteCertificate(companyId, certificate.id));
  }

  return (
    <Card stripe={color} style={styles.card}>
      <AppText variant="heading">{`CNPJ ${formatTaxId(certificate.taxId)}`}</AppText>
      <AppText variant="caption" numberOfLines={3}>
        {storeNames.length > 0 ? storeNames.join(' · ') : t('certificates.noStores')}
      </AppText>
      <Row>
        <Badge label={t(labelKey, { date: expiryDate })} color={color} icon={icon} />
      </Row>
      <SwitchField
        label={t('certificates.awareness')}
        hint={t('certificates.awarenessHint')}
        value={certificate.isAwarenessEnabled}
        disabled={isChangingAwareness}
        onChange={changeAwareness}
      />
      <Button variant="danger" isCompact label={t('certificates.delete')} onPress={removeCertificate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gap },
});
