import { listEquipmentKinds } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectEquipmentList } from '../../../state/checklists/equipmentSelectors';

/** Says what happens to the form's tasks for which the active store has no equipment. */
export default function EquipmentNotice({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const tasks = useWatch({ control: form.control, name: 'tasks' });
  const equipmentList = useSelector((state) => selectEquipmentList(state, store.id));
  const missingKinds = listEquipmentKinds(tasks).filter(
    (kind) => !equipmentList?.some((equipment) => equipment.kind === kind),
  );
  if (missingKinds.length === 0) return null;

  const values = { store: store.name, kinds: missingKinds.map((kind) => t(`equipment.kinds.${kind}`)).join(', ') };
  return (
    <Banner
      variant="info"
      icon="fridge-outline"
      message={t(equipmentList ? 'templates.missingKinds' : 'templates.noEquipment', values)}
      onPress={() => navigation.navigate('Equipment')}
    />
  );
}
