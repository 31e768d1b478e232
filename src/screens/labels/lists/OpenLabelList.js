import { isKitchenRole } from '@prumo/domain/access';
import { BACKLOG_DAY_COUNT } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectIsPrinting } from '../../../state/labels/slice';
import { useTheme } from '../../../theme';
import LabelCard from './LabelCard';
import useBacklogCount from './useBacklogCount';

const EMPTY_ICONS = { expiring: 'clock-check-outline', expired: 'check-circle-outline', unprinted: 'printer-check' };

/** The labels of the expiring, expired or unprinted `view`. `checkedIds` is the set of checked expired labels. */
export default function OpenLabelList({ header, view, labelsByView, now, checkedIds, onChangeChecked, onPrint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPrinting = useSelector(selectIsPrinting);
  const store = useActiveStore();
  const backlogCount = useBacklogCount(view === 'expired' ? store.id : null);
  const mayHaveBacklog = view === 'expired' && backlogCount !== 0;
  const canMarkExpired = isKitchenRole(store.role) && view === 'expired';
  const expiredIds = labelsByView.expired.map((label) => label.id);
  const areAllChecked = expiredIds.every((id) => checkedIds.has(id));

  const renderPrintButton = (label) => (
    <IconButton
      icon="printer-outline"
      label={t('labels.printNamed', { name: label.productName })}
      disabled={isPrinting}
      onPress={() => onPrint([label])}
      style={{ backgroundColor: colors.surface }}
    />
  );
  const renderCheckbox = (label) => (
    <IconButton
      role="checkbox"
      aria-checked={checkedIds.has(label.id)}
      icon={checkedIds.has(label.id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('labels.selectNamed', { name: label.productName })}
      onPress={() => onChangeChecked(new Set(expiredIds.filter((id) => checkedIds.has(id) !== (id === label.id))))}
    />
  );
  const renderAction = { unprinted: renderPrintButton, expired: canMarkExpired ? renderCheckbox : null }[view];

  return (
    <CardList
      list={useSyncedList(labelsByView[view])}
      header={
        <>
          {header}
          {view === 'expiring' && expiredIds.length > 0 && (
            <Banner
              variant="error"
              message={t('labels.expiredCount', { count: expiredIds.length })}
              onPress={() => navigation.setParams({ view: 'expired' })}
            />
          )}
          {backlogCount > 0 && (
            <Banner
              message={t('labels.backlog.banner', { count: backlogCount, dayCount: BACKLOG_DAY_COUNT })}
              onPress={() => navigation.navigate('LabelBacklog')}
            />
          )}
          {canMarkExpired && expiredIds.length > 1 && (
            <Button
              variant="secondary"
              isCompact
              label={t(areAllChecked ? 'common.selectNone' : 'common.selectAll')}
              onPress={() => onChangeChecked(new Set(areAllChecked ? [] : expiredIds))}
            />
          )}
        </>
      }
      renderItem={(label) => <LabelCard label={label} now={now} action={renderAction?.(label)} />}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[view]}
          title={
            mayHaveBacklog
              ? t('labels.empty.expired.recentTitle', { dayCount: BACKLOG_DAY_COUNT })
              : t(`labels.empty.${view}.title`)
          }
          message={t(`labels.empty.${view}.message`)}
        />
      }
      footer={
        canMarkExpired && (
          <Button
            variant="text"
            isCompact
            label={t('waste.unlabelled.title')}
            onPress={() => navigation.navigate('UnlabelledWaste')}
          />
        )
      }
    />
  );
}
