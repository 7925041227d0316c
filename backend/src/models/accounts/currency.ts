import type { Settings } from '../../config/settings'
import type { Db } from '../../database/tables'
import { StartupError } from '../../utils/errors'

/**
 * Amounts are stored as bare minor units, so the currency is fixed by the first price.
 * Until then it follows the settings.
 */
export const keepCurrency = async (
  db: Db,
  { CURRENCY: code, CURRENCY_DECIMALS: decimals }: Settings,
): Promise<void> => {
  await db.insertInto('currency').values({ code, decimals })
    .onConflict((conflict) => conflict.column('one_row').doUpdateSet({ code, decimals })
      .where(({ not, exists }) => not(exists(db.selectFrom('car_models').select('id')))))
    .execute()
  const kept = await db.selectFrom('currency').selectAll().executeTakeFirstOrThrow()
  if (kept.code !== code || kept.decimals !== decimals) {
    const needed = `CURRENCY=${kept.code} and CURRENCY_DECIMALS=${kept.decimals}`
    throw new StartupError(`The prices in this database need ${needed}. `
      + `With ${code} and ${decimals} every amount would be misstated, so the server was not started.`)
  }
}
