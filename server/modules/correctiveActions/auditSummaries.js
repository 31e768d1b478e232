import { groupBy } from '@prumo/domain/collections';
import { runTransaction } from '../../database/pool.js';
import { queryRows } from '../../database/rows.js';
import { enqueueNotices } from '../mail/service.js';
import { IS_REPLACED_SQL } from '../monitoring/replacedAnswers.js';
import { listEmailRecipients } from '../notifications/queries.js';
import { buildAlertEmail } from '../runs/alertEmail.js';

/** Returns, once each, the answers whose alerts await a summary and whose run is finished or missed. */
function claimSummaryAnswers(client, now) {
  return queryRows(
    client,
    `WITH claimed AS (
       UPDATE alerts SET awaits_summary = false FROM answers a JOIN runs r ON r.id = a.run_id
       WHERE awaits_summary AND a.id = alerts.id AND (r.finished_at IS NOT NULL OR r.missed_at <= $1)
       RETURNING alerts.id)
     SELECT a.*, ${IS_REPLACED_SQL} AS is_replaced, r.company_id, r.timezone, v.name AS run_name, s.name AS store_name
     FROM claimed JOIN answers a USING (id)
     JOIN runs r ON r.id = a.run_id
     JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
     JOIN stores s ON s.id = r.store_id
     ORDER BY a.sequence`,
    [now],
  );
}

/** Sends one e-mail with all the alerts of each scored run that has ended. */
export function sendAuditSummaries(dependencies) {
  return runTransaction(dependencies.pool, async (client) => {
    const claimedAnswers = await claimSummaryAnswers(client, dependencies.clock.now());
    for (const answers of groupBy(claimedAnswers, (answer) => answer.runId).values()) {
      const [{ companyId, storeId, storeName, timezone, runName }] = answers;
      const users = await listEmailRecipients(client, storeId);
      await enqueueNotices(dependencies, client, { companyId, users }, (locale) =>
        buildAlertEmail(locale, { runName, store: { name: storeName, timezone }, answers }),
      );
    }
  });
}
