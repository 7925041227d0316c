import { wallClock } from '@rental/rules'
import { stringify } from 'csv-stringify/sync'
import type { Settings } from '../../config/settings'
import type { Slice } from '../../models/statistics/earnings'
import { type ReturnedRental, returnedRentals } from '../../models/statistics/returnedRentals'
import type { Scope } from '../../models/scope'
import { iso } from '../../utils/time'

const COLUMNS = [
  'booking_id', 'returned_at', 'start_at', 'end_at', 'renter', 'car', 'plate', 'billed_days', 'kilometres', 'currency', 'total', 'platform_fee', 'net',
]

/** The file, a piece at a time. Times are the business's own and money is in whole currency units, as a spreadsheet reads them. */
export const earningsCsv = async function* (scope: Scope, slice: Slice, { CURRENCY, CURRENCY_DECIMALS }: Settings): AsyncGenerator<string> {
  const local = (instant: string): string => iso(wallClock(Date.parse(instant), scope.clock.zone)).slice(0, 16).replace('T', ' ')
  const money = (minorUnits: number): string => (minorUnits / 10 ** CURRENCY_DECIMALS).toFixed(CURRENCY_DECIMALS)
  const toRow = (rental: ReturnedRental): (string | number)[] => [
    rental.id, local(rental.returned_at), local(rental.start_at), local(rental.end_at), rental.renter, rental.car, rental.plate,
    rental.billed_days, rental.kilometres, CURRENCY, money(rental.total), money(rental.platform_fee), money(rental.net),
  ]
  let first = true
  for await (const batch of returnedRentals(scope, slice)) {
    // A spreadsheet set to split at semicolons or tabs would otherwise start a cell, and so a formula, inside a name.
    yield stringify(batch.map(toRow), {
      columns: COLUMNS, header: first, bom: first, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/,
    })
    first = false
  }
}
