import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import MenuCard from '../../../components/MenuCard';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import useActiveStore from '../../../hooks/useActiveStore';
import { dismissSetupStep, selectRemainingSetupSteps } from '../../../state/stores/setupSteps';

const STEP_DESTINATIONS = {
  stores: { icon: 'storefront-outline', routeName: 'Stores' },
  members: { icon: 'account-group-outline', routeName: 'Members' },
  routines: { icon: 'clipboard-list-outline', routeName: 'Templates' },
  products: { icon: 'food-variant', routeName: 'Products' },
  printers: { icon: 'printer-outline', routeName: 'Printers' },
};

/** Lists the set-up steps of the active store's company that its owner has neither done nor dismissed. */
export default function SetupCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useActiveStore();
  const stepNames = useSelector((state) => selectRemainingSetupSteps(state, store), shallowEqual);
  if (stepNames.length === 0) return null;

  function renderStep(stepName) {
    const { icon, routeName } = STEP_DESTINATIONS[stepName];
    const title = t(`setup.steps.${stepName}`, { store: store.name });
    return (
      <Row key={stepName} gap={0}>
        <Fill>
          <ListRow
            icon={icon}
            title={title}
            color="primary"
            trailingIcon={null}
            onPress={() => navigation.navigate(routeName)}
          />
        </Fill>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('setup.dismiss', { title })}
          onPress={() => dispatch(dismissSetupStep(store.companyId, stepName))}
        />
      </Row>
    );
  }

  return (
    <>
      <SectionTitle>{t('setup.title')}</SectionTitle>
      <MenuCard>{stepNames.map(renderStep)}</MenuCard>
    </>
  );
}
