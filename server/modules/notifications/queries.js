/** Stores one notification per user in `userIds`, unless that user already has it. */
export async function insertNotifications(client, userIds, { companyId, storeId, type, refId, sendAt, data }) {
  await client.query(
    `INSERT INTO notifications (user_id, company_id, store_id, type, ref_id, send_at, data)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7
     ON CONFLICT DO NOTHING`,
    [userIds, companyId, storeId, type, refId, sendAt, data],
  );
}
