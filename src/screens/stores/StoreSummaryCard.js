import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import UnsentBadge from '../../components/UnsentBadge';
import useFormatters from '../../hooks/useFormatters';
import describeTimezone from '../../utils/describeTimezone';

export default function StoreSummaryCard({ store, now, onPress }) {
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();

  return (
    <Card aria-label={store.name} onPress={onPress}>
      <Row>
        <Fill>
          <AppText variant="heading">{store.name}</AppText>
          <AppText variant="caption">{describeTimezone(t, store.timezone).label}</AppText>
          {store.taxId && <AppText variant="caption">{`CNPJ ${formatTaxId(store.taxId)}`}</AppText>}
        </Fill>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      {store.closedDates.includes(getLocalDate(now, store.timezone)) && (
        <Badge color="pending" icon="door-closed" label={t('stores.closedDates.today')} />
      )}
      {store.lat === null && <Badge icon="map-marker-off-outline" label={t('stores.position.missing')} />}
      <UnsentBadge groupId={store.id} />
    </Card>
  );
}
