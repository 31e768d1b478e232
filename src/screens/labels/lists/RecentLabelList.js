import { isKitchenRole } from '@prumo/domain/access';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useList from '../../../hooks/useList';
import { getRecentLabelsSource } from '../../../state/labels/sources';
import { buildDateSections } from '../../../utils/listSections';
import LabelCard from './LabelCard';
import mergeLabels from './mergeLabels';

/** Every label of the store, newest first, under the date of its preparation. Those beyond `labels` are fetched. */
export default function RecentLabelList({ header, labels: syncedLabels, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const store = useActiveStore();
  const list = useList(getRecentLabelsSource(store.id));

  const labels = mergeLabels(list.records, syncedLabels);
  const items = buildDateSections(labels, (label) => getLocalDate(label.preparedAt, store.timezone), formatLongDate);

  return (
    <CardList
      list={{ ...list, hasData: true }}
      header={header}
      items={items}
      renderItem={(label) => <LabelCard label={label} now={now} />}
      emptyState={
        <EmptyState
          icon="label-outline"
          title={t('labels.empty.recent.title')}
          actionLabel={t('labels.empty.recent.action')}
          onAction={isKitchenRole(store.role) ? () => navigation.setParams({ view: 'print' }) : undefined}
        />
      }
    />
  );
}
