import { addOutcome } from '@prumo/domain/labels';
import { convertRecordWrite, tagRecords } from './convertRecordWrite';

/** user_version 1 kept only counts, so until the first sync the outcomes have no author or time. */
function convertLabel(label) {
  const outcomes = [
    { id: 'used', outcome: 'used', copyCount: label.usedCount },
    { id: 'discarded', outcome: 'discarded', copyCount: label.discardedCount },
  ];
  const printedCount = label.printed ? label.copyCount : 0;
  return outcomes.reduce(addOutcome, { ...label, printedCount, outcomes: [] });
}

function convertLists({ listRecords, listEntries }) {
  const printerChoices = listEntries(/^printer:/).map(({ listKey, record }) => ({
    id: listKey,
    value: record.document,
  }));
  return {
    records: [
      ...tagRecords('printer', listRecords(/^\/printers\?/)),
      ...tagRecords('label', listRecords(/^\/labels\?/).map(convertLabel)),
    ],
    localRecords: tagRecords('setting', printerChoices),
  };
}

function convertItem(item) {
  const { kind, request, recordId: labelId, storeId, summary, dependsOn: dependencyIds = [] } = item;
  const payload = { labelId, storeId, productName: summary?.name, fields: request?.body, dependencyIds };
  if (kind === 'labels') return [{ type: 'label/create', payload }];
  if (request?.path === `/labels/${labelId}/outcomes`) return [{ type: 'label/addOutcome', payload }];
  return convertRecordWrite(
    { ...item, dependsOn: dependencyIds },
    { recordType: 'printer', collectionPath: '/printers' },
  );
}

export default { convertLists, convertItem };
