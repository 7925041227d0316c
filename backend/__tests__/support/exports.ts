import { parse } from 'csv-parse/sync'
import ExcelJS from 'exceljs'

/** The CSV file's rows, by column name. */
export const csvRows = async (owner, query) =>
  parse((await owner.get(`/stats/export?${query}`).expect(200)).text, { bom: true, columns: true })

export const fetchWorkbook = (owner, query) => owner.get(`/stats/export?format=xlsx&${query}`).responseType('blob').expect(200)

/** The workbook's rows, by column name. A cell keeps its type, and a formula would be an object. */
export const workbookRows = async (owner, query) => {
  const workbook = await new ExcelJS.Workbook().xlsx.load((await fetchWorkbook(owner, query)).body)
  const [names, ...rows] = workbook.worksheets[0].getSheetValues().slice(1).map((cells) => cells.slice(1))
  return rows.map((cells) => Object.fromEntries(names.map((name, index) => [name, cells[index]])))
}
