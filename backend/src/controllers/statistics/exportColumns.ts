import { referenceOf } from '@rental/contract'
import { wallClock } from '@rental/rules'
import type { Settings } from '../../config/settings'
import type { RentalList, ReturnedRental } from '../../models/statistics/returnedRentals'

export type ExportColumn = { name: string, width: number } & (
  | { kind: 'text', value: (rental: ReturnedRental) => string }
  | { kind: 'count' | 'money' | 'time', value: (rental: ReturnedRental) => number })

/** What a file of either format is made from. */
export interface ExportSource {
  columns: ExportColumn[]
  /** Called while the file's first piece is made, so that it too waits for its turn. */
  readRentals: () => Promise<RentalList>
  decimals: number
}

/**
 * The columns of both formats, with a width in letters for the workbook. A spreadsheet knows no zones and no minor
 * units, so a time is the instant at which UTC shows the business's own time, and money is in whole currency units.
 * People's formulas point at columns, so a new one goes at the end.
 */
export const exportColumns = (zone: string, { CURRENCY, CURRENCY_DECIMALS }: Settings): ExportColumn[] => {
  const time = (name: 'returned_at' | 'start_at' | 'end_at'): ExportColumn =>
    ({ name, width: 18, kind: 'time', value: (rental) => wallClock(rental[name], zone) })
  const money = (name: 'total' | 'platform_fee' | 'net'): ExportColumn =>
    ({ name, width: 17, kind: 'money', value: (rental) => rental[name] / 10 ** CURRENCY_DECIMALS })
  return [
    { name: 'booking_id', width: 38, kind: 'text', value: (rental) => rental.id },
    time('returned_at'),
    time('start_at'),
    time('end_at'),
    { name: 'renter', width: 26, kind: 'text', value: (rental) => rental.renter },
    { name: 'car', width: 24, kind: 'text', value: (rental) => rental.car },
    { name: 'plate', width: 14, kind: 'text', value: (rental) => rental.plate },
    { name: 'billed_days', width: 12, kind: 'count', value: (rental) => rental.billed_days },
    { name: 'kilometres', width: 12, kind: 'count', value: (rental) => rental.kilometres },
    { name: 'currency', width: 10, kind: 'text', value: () => CURRENCY },
    money('total'),
    money('platform_fee'),
    money('net'),
    { name: 'source', width: 13, kind: 'text', value: (rental) => rental.source },
    { name: 'reference', width: 12, kind: 'text', value: (rental) => referenceOf(rental.id) },
  ]
}
