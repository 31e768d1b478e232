import { listRelabelHandlings } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import useActiveStore from '../../../hooks/useActiveStore';

/** Offers to thaw, freeze or portion an open `container` of the active store, as far as its label allows. */
export default function RelabelChips({ container, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInActiveStore = useActiveStore().id === container.label.storeId;
  const handlings = isInActiveStore ? listRelabelHandlings(container.label, now) : [];
  if (handlings.length === 0) return null;

  return (
    <Row isWrapped>
      {handlings.map((handling) => (
        <Chip
          key={handling}
          label={t(`labels.relabel.actions.${handling}`)}
          onPress={() => navigation.navigate('Relabel', { container, handling })}
        />
      ))}
    </Row>
  );
}
