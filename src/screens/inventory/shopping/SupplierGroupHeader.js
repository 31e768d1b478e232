import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import buildOrderText from '../../../exporters/buildOrderText';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';

export default function SupplierGroupHeader({ group, isEditable }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const formatters = useFormatters();
  const store = useActiveStore();
  const isAssigned = group.supplierId !== null;

  return (
    <Row>
      <Fill>
        <SectionTitle>{isAssigned ? group.name : t('shopping.unassigned')}</SectionTitle>
        {isAssigned && (
          <AppText variant="caption">
            {t('shopping.total', { amount: formatters.formatMoney(group.totalCents) })}
          </AppText>
        )}
        {!isAssigned && isEditable && <AppText variant="caption">{t('shopping.unassignedHint')}</AppText>}
      </Fill>
      <Button
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t('shopping.send')}
        aria-label={isAssigned ? t('shopping.sendTo', { name: group.name }) : t('shopping.sendUnassigned')}
        onPress={() => sharing.shareText(buildOrderText(group, store, { t, ...formatters }))}
      />
    </Row>
  );
}
