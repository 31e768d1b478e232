import { addMonths } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Chooses a report's month and, where there are several `stores`, one or all of them. */
export default function ReportFilter({ filter, stores, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isStoreSheetOpen, setIsStoreSheetOpen] = useState(false);
  const storeOptions = buildRecordOptions(stores);
  const shiftMonth = (monthCount) => onChange({ ...filter, month: addMonths(filter.month, monthCount) });

  return (
    <Row gap={0} style={styles.row}>
      <IconButton icon="chevron-left" label={t('finance.previousMonth')} onPress={() => shiftMonth(-1)} />
      <Fill>
        <AppText aria-live="polite" variant="heading" isCentered>
          {formatMonth(filter.month)}
        </AppText>
      </Fill>
      <IconButton icon="chevron-right" label={t('finance.nextMonth')} onPress={() => shiftMonth(1)} />
      {storeOptions.length > 1 && (
        <Chip opensSheet label={t('common.store')} onPress={() => setIsStoreSheetOpen(true)} />
      )}
      {isStoreSheetOpen && (
        <OptionSheet
          title={t('common.store')}
          options={[{ value: null, label: t('common.allStores') }, ...storeOptions]}
          value={filter.storeId}
          onChange={(storeId) => onChange({ ...filter, storeId })}
          onClose={() => setIsStoreSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -6 },
});
