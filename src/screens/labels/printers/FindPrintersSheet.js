import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import Sheet from '../../../components/Sheet';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';
import findPrinters from '../../../state/labels/findPrinters';
import { reportUnexpectedError } from '../../../utils/AppError';
import usePrinter from '../printing/usePrinter';

const INITIAL_SEARCH = { hostCount: null, checkedCount: 0, hosts: [], error: null };

/** Searches the local network while it is open. `onChoose` receives a host. */
export default function FindPrintersSheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { formatError } = useFormatters();
  const { printers } = usePrinter();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ hostCount, checkedCount, hosts, error }, setSearch] = useState(INITIAL_SEARCH);
  const isComplete = checkedCount === hostCount;

  useEffect(() => {
    const controller = new AbortController();
    findPrinters(adapters, { signal: controller.signal, onProgress: setSearch }).catch((searchError) => {
      reportUnexpectedError(adapters, searchError);
      setSearch({ ...INITIAL_SEARCH, error: searchError });
    });
    return () => controller.abort();
  }, [adapters, attemptCount]);

  function searchAgain() {
    setSearch(INITIAL_SEARCH);
    setAttemptCount(attemptCount + 1);
  }

  function describeHost(host) {
    const savedPrinter = printers.find((printer) => printer.host === host);
    return savedPrinter && t('printers.find.saved', { name: savedPrinter.name });
  }

  const action =
    isComplete || error
      ? { label: t('common.retry'), onPress: searchAgain }
      : { label: t('common.cancel'), onPress: onClose };
  return (
    <Sheet title={t('printers.find.title')} footer={<Button variant="secondary" {...action} />} onClose={onClose}>
      {error && <Banner message={formatError(error)} />}
      {hostCount !== null && (
        <>
          <ProgressBar
            label={t('printers.find.title')}
            segments={[{ value: checkedCount, color: 'done' }]}
            total={hostCount}
          />
          <AppText variant="caption">{t('printers.find.progress', { checkedCount, hostCount })}</AppText>
        </>
      )}
      {hosts.map((host) => (
        <ListRow
          key={host}
          icon="printer-outline"
          title={host}
          subtitle={describeHost(host)}
          onPress={() => onChoose(host)}
        />
      ))}
      {isComplete && hosts.length === 0 && (
        <>
          <AppText>{t('printers.find.none')}</AppText>
          {Platform.OS === 'ios' && <AppText>{t('labels.failure.localNetworkPermission')}</AppText>}
        </>
      )}
    </Sheet>
  );
}
