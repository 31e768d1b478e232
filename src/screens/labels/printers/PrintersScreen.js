import { isManagerRole } from '@prumo/domain/access';
import { sortByName } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import usePrinter from '../usePrinter';
import PrinterCard from './PrinterCard';

export default function PrintersScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const { printerList, printer: printerInUse } = usePrinter(store.id);
  const canEdit = isManagerRole(store.role);
  const openForm = (printer) => navigation.navigate('PrinterForm', { printer, isFirstPrinter: !printerInUse });

  return (
    <Screen
      title={t('printers.title')}
      subtitle={store.name}
      mainAction={canEdit && <Button icon="plus" label={t('printers.add')} onPress={() => openForm()} />}
    >
      <CardList
        list={printerList}
        items={sortByName(printerList.records)}
        renderItem={(printer) => (
          <PrinterCard
            printer={printer}
            isInUse={printer.id === printerInUse?.id}
            onEdit={canEdit ? () => openForm(printer) : null}
          />
        )}
        emptyState={
          <EmptyState
            icon="printer-outline"
            title={t('errors.printer_missing')}
            message={t(canEdit ? 'printers.empty.manager' : 'printers.empty.staff')}
          />
        }
      />
    </Screen>
  );
}
