import { PassThrough } from 'node:stream'
import type { Style } from 'exceljs'
import type { ReturnedRental } from '../../models/statistics/returnedRentals'
import type { ExportColumn, ExportSource } from './exportColumns'

/** Room for what the compressor gives while one batch is added. */
const BUFFER_BYTES = 1024 * 1024

/**
 * Text is usually kept in a table that the cells share, and simple viewers such as the iPhone's preview may need that.
 * The library takes 1.5 kB of memory for each row to write the table, so a longer file has its text in the cells.
 */
export const MOST_ROWS_SHARED = 15_000

/** What XML cannot hold, and an underscore that a spreadsheet would take for the start of such an escape. */
const NEEDS_ESCAPE = /[\ufffe\uffff]|_(?=x[0-9a-f]{4}_)/gi

const asCellText = (text: string): string =>
  text.replace(NEEDS_ESCAPE, (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`)

const cellOf = (column: ExportColumn, rental: ReturnedRental): string | number | Date => {
  if (column.kind === 'text') {
    return asCellText(column.value(rental))
  }
  return column.kind === 'time' ? new Date(column.value(rental)) : column.value(rental)
}

/** A file's formats are always written the English way. The spreadsheet shows them with its user's separators. */
const stylesFor = (decimals: number): Record<ExportColumn['kind'], Partial<Style>> => ({
  text: { numFmt: '@' },
  count: { numFmt: '#,##0' },
  money: { numFmt: decimals > 0 ? `#,##0.${'0'.repeat(decimals)}` : '#,##0' },
  time: { numFmt: 'yyyy-mm-dd hh:mm', alignment: { horizontal: 'left' } },
})

/** The workbook, a piece at a time. Rows are added only as fast as the pieces are taken. */
export const earningsWorkbook = async function* (source: ExportSource): AsyncGenerator<Buffer> {
  const { columns, decimals } = source
  const { count, batches } = await source.readRentals()
  // The library takes more memory than the rest of the server's code, so it is loaded at first use.
  const { default: { stream } } = await import('exceljs')
  const file = new PassThrough({ highWaterMark: BUFFER_BYTES })
  const useSharedStrings = count <= MOST_ROWS_SHARED
  const workbook = new stream.xlsx.WorkbookWriter({ stream: file, useStyles: true, useSharedStrings })
  const sheet = workbook.addWorksheet('earnings', { views: [{ state: 'frozen', ySplit: 1 }] })
  const styles = stylesFor(decimals)
  sheet.columns = columns.map(({ name, width }) => ({ header: name, width }))
  sheet.getRow(1).font = { bold: true }

  for await (const batch of batches) {
    for (const rental of batch) {
      const row = sheet.addRow([])
      columns.forEach((column, index) => {
        const cell = row.getCell(index + 1)
        cell.value = cellOf(column, rental)
        // The library remembers a style by its identity, and a column's own style would be copied for each cell.
        cell.style = styles[column.kind]
      })
      row.commit()
    }
    yield file.read() ?? Buffer.alloc(0)
  }
  workbook.commit().catch((error: Error) => file.destroy(error))
  yield* file
}
