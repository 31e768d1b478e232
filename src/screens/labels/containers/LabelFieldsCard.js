import { getPrintedHandling } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import useFormatters from '../../../hooks/useFormatters';

/** Lists the fields of `label` in full and at the user's font size, which the preview cannot do. */
export default function LabelFieldsCard({ label, timezone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateTime, formatPersonName } = useFormatters();
  const fields = [
    [t('labels.form.productName'), label.productName],
    [t(`labels.handlings.${getPrintedHandling(label)}`), formatDateTime(label.preparedAt, timezone)],
    [t('labels.detail.expiresAt'), formatDateTime(label.expiresAt, timezone)],
    [t('labels.detail.preparer'), formatPersonName(label.preparerName)],
    [t('labels.form.storageMethod'), label.storageMethod && t(`storageMethods.${label.storageMethod}`)],
    [t('labels.form.quantity'), label.quantity],
    [t('labels.form.brand'), label.brand],
    [t('labels.form.lot'), label.lot],
    [t('labels.form.manufacturerExpiry'), label.manufacturerExpiryDate && formatDate(label.manufacturerExpiryDate)],
  ].filter(([, value]) => value);

  return (
    <Card>
      {fields.map(([name, value]) => (
        <AppText key={name}>
          <AppText color="secondaryText">{name}:</AppText> {value}
        </AppText>
      ))}
      {label.sourceLabelId && (
        <ListRow
          icon="label-multiple-outline"
          title={t('labels.detail.sourceLabel')}
          onPress={() => navigation.push('LabelDetail', { labelId: label.sourceLabelId })}
        />
      )}
    </Card>
  );
}
