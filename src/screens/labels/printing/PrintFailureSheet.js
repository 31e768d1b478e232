import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';

/** Explains a printer `error`. Nothing is sent again unless the user asks for it here. */
export default function PrintFailureSheet({ error, printer, isListedAsUnprinted, onRetry, onSendAnyway, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useAdapters();
  const { formatError } = useFormatters();
  const canAddPrinter = isManagerRole(useActiveStore().role);
  // iOS fails connections while it asks for local network permission, and after a rejection.
  const mayLackPermission = Platform.OS === 'ios' && error.code === 'printer_unreachable';

  function openPrinters() {
    onClose();
    navigation.navigate('Printers');
  }

  const footer = printer ? (
    <>
      <Button label={t('common.retry')} onPress={onRetry} />
      {error.code === 'printer_not_ready' && (
        <Button variant="secondary" label={t('labels.failure.sendAnyway')} onPress={onSendAnyway} />
      )}
    </>
  ) : (
    canAddPrinter && <Button label={t('labels.failure.openPrinters')} onPress={openPrinters} />
  );

  return (
    <Sheet title={formatError(error)} footer={footer} onClose={onClose}>
      {printer && <AppText variant="caption">{`${printer.name} · ${printer.host}`}</AppText>}
      <AppText>{t(`labels.failure.${error.code}`)}</AppText>
      {mayLackPermission && (
        <>
          <AppText>{t('labels.failure.localNetworkPermission')}</AppText>
          <Button variant="secondary" isCompact label={t('common.openSettings')} onPress={system.openSettings} />
        </>
      )}
      {isListedAsUnprinted && <Banner variant="info" message={t('labels.failure.keptAsUnprinted')} />}
    </Sheet>
  );
}
