import { DOCUMENT_REMINDER_DAY_COUNT } from '@prumo/domain/documents';
import { sendDeadlineNotices } from '../notifications/deadlines.js';
import { removeUnreferencedFiles } from './files.js';

const EXPIRY_NOTICES_SQL = `
  SELECT scope.user_id, d.company_id, d.store_id, d.id AS ref_id, jsonb_build_object(
    'variant', CASE WHEN d.expiry_date < store.date THEN 'document_expired' ELSE 'document_expiring' END,
    'title', d.name, 'dueDate', d.expiry_date) AS data
  FROM documents d
  JOIN store_dates store ON store.id = d.store_id
  JOIN member_scopes scope ON scope.store_id = d.store_id
  WHERE d.deleted_at IS NULL AND d.expiry_date <= store.date + ${DOCUMENT_REMINDER_DAY_COUNT}
    AND (scope.role = 'manager' OR (scope.role = 'owner'
      AND NOT EXISTS (SELECT FROM member_scopes WHERE store_id = d.store_id AND role = 'manager')))`;

/** Tells a store's managers, or its owners if it has none, when a document is about to expire and when it has. */
function notifyDocumentExpiry(dependencies) {
  return sendDeadlineNotices(dependencies, 'document_expiry', EXPIRY_NOTICES_SQL);
}

export const documentJobs = [
  { name: 'notify_document_expiry', cron: '5 * * * *', run: notifyDocumentExpiry },
  { name: 'remove_unreferenced_document_files', cron: '35 6 * * *', run: removeUnreferencedFiles },
];
