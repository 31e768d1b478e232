// Notifications about a state that a date brings about, such as an overdue action or an expired document.
import { groupBy } from '@prumo/domain/collections';
import { addMilliseconds, getLocalDate, HOUR_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { queryRows } from '../../database/rows.js';
import { enqueueNotices } from '../mail/service.js';
import { buildDeadlineEmail } from './deadlineEmail.js';
import { buildHasManagerEmailSql } from './queries.js';

// A store's date advances at 08:00 here, so that nobody is notified at midnight.
const DATE_DELAY_MS = 8 * HOUR_MS;

async function listNoticeDates(client, now) {
  const rows = await queryRows(client, 'SELECT DISTINCT timezone FROM stores');
  return rows.map(({ timezone }) => ({ timezone, date: getLocalDate(addMilliseconds(now, -DATE_DELAY_MS), timezone) }));
}

/**
 * Stores the notifications that are new or whose `data` has changed, and returns each once per recipient of its e-mail:
 * its user, and for a manager's also the owners if no manager of the store has a confirmed address.
 */
async function upsertNotifications(client, type, noticesSql, now) {
  return queryRows(
    client,
    `WITH store_dates AS (
       SELECT s.id, dates.date FROM stores s JOIN json_to_recordset($2) AS dates (timezone text, date date) USING (timezone)
       WHERE s.deleted_at IS NULL
     ), saved AS (
       INSERT INTO notifications AS n (user_id, company_id, store_id, type, ref_id, send_at, data)
       SELECT user_id, company_id, store_id, $3, ref_id, $1::timestamptz, data FROM (${noticesSql}) notices
       ORDER BY ref_id, user_id
       ON CONFLICT (user_id, type, ref_id) DO UPDATE SET data = excluded.data, send_at = $1, read_at = NULL
       WHERE n.data - 'title' <> excluded.data - 'title'
       RETURNING *
     ), emailed AS (
       SELECT user_id, company_id, store_id, ref_id, data FROM saved
       UNION
       SELECT owner.user_id, saved.company_id, saved.store_id, saved.ref_id, saved.data
       FROM saved
       JOIN member_scopes notified USING (user_id, store_id)
       JOIN member_scopes owner ON owner.store_id = saved.store_id AND owner.role = 'owner'
       WHERE notified.role = 'manager' AND NOT ${buildHasManagerEmailSql('saved.store_id')}
     )
     SELECT emailed.user_id, emailed.company_id, emailed.data, s.name AS store_name, u.email, u.locale
     FROM emailed JOIN users u ON u.id = emailed.user_id JOIN stores s ON s.id = emailed.store_id
     ORDER BY s.name, emailed.data ->> 'title'`,
    [now, JSON.stringify(await listNoticeDates(client, now)), type],
  );
}

/**
 * Notifies once about each row of `noticesSql`, with one e-mail per user and company. `noticesSql` selects user_id,
 * company_id, store_id, ref_id and data, `{variant, title, dueDate}`. It can read the current time from $1 and each
 * store's `id` and `date` from store_dates. A row is notified again when its old notification has been deleted.
 */
export function sendDeadlineNotices(dependencies, type, noticesSql) {
  return runTransaction(dependencies.pool, async (client) => {
    const savedNotices = await upsertNotifications(client, type, noticesSql, dependencies.clock.now());
    for (const notices of groupBy(savedNotices, ({ userId, companyId }) => `${userId}/${companyId}`).values()) {
      const [{ userId, companyId, email, locale }] = notices;
      const users = [{ id: userId, email, locale }];
      await enqueueNotices(dependencies, client, { companyId, users }, () => buildDeadlineEmail(locale, type, notices));
    }
  });
}
