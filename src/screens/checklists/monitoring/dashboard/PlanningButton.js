import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../../components/Button';
import { setActiveStore } from '../../../../state/scope/thunks';

/** Leads to the next step of a dashboard `store` without runs: its schedules, or the company's first template. */
export default function PlanningButton({ store, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function openPlanning() {
    await dispatch(setActiveStore(store.storeId));
    navigation.navigate(store.hasTemplates ? 'Schedules' : 'Templates');
  }

  const label = t(store.hasTemplates ? 'dashboard.scheduleChecklist' : 'dashboard.createTemplate');
  return <Button variant="secondary" isCompact label={label} onPress={openPlanning} style={style} />;
}
