import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import Sheet from '../../../components/Sheet';
import useFormatters from '../../../hooks/useFormatters';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getRecentLabelsSource } from '../../../state/labels/sources';
import { buildDateSections } from '../../../utils/listSections';
import LabelFieldsCard from '../../labels/containers/LabelFieldsCard';
import OutcomeRow from '../../labels/containers/OutcomeRow';
import LabelCard from '../../labels/lists/LabelCard';

export default function DeletedStoreLabelsScreen({ route }) {
  const { store } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const list = useList(getRecentLabelsSource(store.id));
  const [openLabel, setOpenLabel] = useState(null);

  return (
    <Screen title={t('home.tabs.labels')} subtitle={store.name}>
      <CardList
        list={list}
        items={buildDateSections(list.records, (label) => getLocalDate(label.preparedAt, store.timezone), formatDate)}
        renderItem={(label) => <LabelCard label={label} now={now} onPress={() => setOpenLabel(label)} />}
        emptyState={<EmptyState icon="label-outline" title={t('stores.deleted.noLabels')} />}
      />
      {openLabel && (
        <Sheet title={openLabel.productName} onClose={() => setOpenLabel(null)}>
          <LabelFieldsCard label={openLabel} timezone={store.timezone} />
          {openLabel.outcomes
            .filter((outcome) => !outcome.undoneAt)
            .map((outcome) => (
              <OutcomeRow key={outcome.id} label={openLabel} outcome={outcome} store={store} />
            ))}
        </Sheet>
      )}
    </Screen>
  );
}
