import sql from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';

/** Amounts are stored without a currency, so another one would relabel them all. */
export async function keepCurrency(
  db: Database,
  currency: string,
): Promise<void> {
  const stored = await db.row<{ currency: string }>(sql`
    select currency from installation
    where currency <> ${currency} and exists (select from orders where not starts_with(id, ${DEMO_PREFIX}))`);
  if (stored)
    throw new OperatorError(
      `CURRENCY is ${currency}, but this installation holds orders in ${stored.currency}`,
    );
  await db.run(sql`update installation set currency = ${currency}`);
}
