import { isManagerRole } from '@prumo/domain/access';
import { getCountKey } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectLateLineCount, selectListOfCount } from '../../../state/inventory/selectors';

/** Says that quantities arrived after the count of `week`, `{storeId, weekStart}`, was submitted. */
export default function LateLinesBanner({ week, onPress }) {
  const { t } = useTranslation();
  const isManager = isManagerRole(useActiveStore().role);
  const lateLineCount = useSelector((state) => selectLateLineCount(state, getCountKey(week)));
  const isOrdered = useSelector((state) => selectListOfCount(state, week)?.status === 'ordered');
  if (lateLineCount === 0) return null;

  const sentences = [t('count.lateNotice', { count: lateLineCount })];
  if (!isOrdered) sentences.push(t(isManager ? 'count.lateHintManager' : 'count.lateHintStaff'));
  return <Banner message={sentences.join(' ')} onPress={onPress} />;
}
