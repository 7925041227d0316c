import { utcDay, utcTime } from '@rental/rules'
import { stringify } from 'csv-stringify/sync'
import type { ReturnedRental } from '../../models/statistics/returnedRentals'
import type { ExportColumn, ExportSource } from './exportColumns'

const FORMAT = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // A spreadsheet set to split at semicolons or tabs would otherwise start a cell, and so a formula, inside a name.
  quoted_match: /[;\t\r\n]/,
} as const

const asTimeText = (ms: number): string => `${utcDay(ms)} ${utcTime(ms)}`

/** The CSV file, a piece at a time. */
export const earningsCsv = async function* ({ columns, readRentals, decimals }: ExportSource): AsyncGenerator<string> {
  const cellOf = (column: ExportColumn, rental: ReturnedRental): string | number => {
    switch (column.kind) {
      case 'time':
        return asTimeText(column.value(rental))
      case 'money':
        return column.value(rental).toFixed(decimals)
      default:
        return column.value(rental)
    }
  }
  yield stringify([columns.map((column) => column.name)], { ...FORMAT, bom: true })
  for await (const batch of (await readRentals()).batches) {
    yield stringify(batch.map((rental) => columns.map((column) => cellOf(column, rental))), FORMAT)
  }
}
