import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useFormatters from '../../hooks/useFormatters';
import { selectRecordsWhere, selectStoredRecord } from '../../state/records/selectors';

/** Returns the result of `describeConflict`, which is null for other rejections, for each of `failedOperations`. */
export default function useConflicts(failedOperations) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useSelector((state) => {
    const context = {
      t,
      formatters,
      getRecord: (type, id) => selectStoredRecord(state, type, id),
      findRecord: (type, fieldName, value) => selectRecordsWhere(state, type, fieldName, value)[0],
    };
    return failedOperations.map((operation) => operation.definition.describeConflict(operation, context));
  }, isDeepEqual);
}
