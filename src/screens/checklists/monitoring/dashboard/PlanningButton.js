import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import { selectStore } from '../../../../state/scope/selectors';
import { setActiveStore } from '../../../../state/scope/thunks';

/** Leads a manager to the next step of a dashboard `store` without runs: its schedules, or the first template. */
export default function PlanningButton({ store, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canPlan = useSelector((state) => isManagerRole(selectStore(state, store.storeId)?.role));
  if (!canPlan) return null;

  async function openPlanning() {
    await dispatch(setActiveStore(store.storeId));
    navigation.navigate(store.hasTemplates ? 'Schedules' : 'Templates');
  }

  const label = t(store.hasTemplates ? 'dashboard.scheduleChecklist' : 'dashboard.createTemplate');
  return <Button variant="secondary" isCompact label={label} onPress={openPlanning} style={style} />;
}
