import { isManagerRole } from '@prumo/domain/access';
import { sortByName } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import usePrinter from '../printing/usePrinter';
import LabelLanguageField from './LabelLanguageField';
import PrinterCard from './PrinterCard';

export default function PrintersScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const { printers, printer: printerInUse, preferPrinter } = usePrinter();
  const canEdit = isManagerRole(store.role);
  const openForm = (printer) => navigation.navigate('PrinterForm', { printer, isFirstPrinter: !printerInUse });

  return (
    <Screen
      title={t('printers.title')}
      subtitle={store.name}
      mainAction={canEdit && <Button icon="plus" label={t('printers.add')} onPress={() => openForm()} />}
    >
      <CardList
        list={useSyncedList(sortByName(printers))}
        renderItem={(printer) => (
          <PrinterCard
            printer={printer}
            isInUse={printer.id === printerInUse?.id}
            onUse={() => preferPrinter(printer)}
            onEdit={canEdit ? () => openForm(printer) : null}
          />
        )}
        footer={canEdit && <LabelLanguageField store={store} />}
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
