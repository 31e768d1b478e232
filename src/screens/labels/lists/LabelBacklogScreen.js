import { isManagerRole } from '@prumo/domain/access';
import { BACKLOG_DAY_COUNT, countOpenCopies } from '@prumo/domain/labels';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { clearBacklog } from '../../../state/labels/labelThunks';
import { getBacklogLabelsSource } from '../../../state/labels/sources';
import { selectCurrentVersions } from '../../../state/records/selectors';
import LabelCard from './LabelCard';
import useBacklogCount from './useBacklogCount';

/** Lists the store's backlog, oldest first. A manager can clear all of it at once. */
export default function LabelBacklogScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const store = useActiveStore();
  const now = useNow();
  const containerCount = useBacklogCount(store.id);
  const list = useList(getBacklogLabelsSource(store.id));
  const labels = useSelector((state) => selectCurrentVersions(state, 'label', list.records));
  const isManager = isManagerRole(store.role);

  async function confirmAndClear() {
    const isConfirmed = await requestConfirmation({
      title: t('labels.backlog.clearTitle', { count: containerCount }),
      message: t('labels.backlog.clearMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) await dispatch(clearBacklog(store.id));
  }

  return (
    <Screen
      title={t('labels.backlog.title')}
      subtitle={store.name}
      mainAction={
        isManager && containerCount > 0 && <Button label={t('labels.backlog.clear')} onPress={confirmAndClear} />
      }
    >
      <CardList
        list={list}
        items={labels.filter((label) => countOpenCopies(label) > 0)}
        header={
          !isManager && containerCount > 0 && <AppText variant="caption">{t('labels.backlog.staffHint')}</AppText>
        }
        renderItem={(label) => <LabelCard label={label} now={now} />}
        emptyState={
          <EmptyState icon="check-circle-outline" title={t('labels.backlog.empty', { dayCount: BACKLOG_DAY_COUNT })} />
        }
      />
    </Screen>
  );
}
