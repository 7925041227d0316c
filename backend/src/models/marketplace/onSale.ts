import type { DayRange, SellingTerms, Stock } from '@rental/rules'
import { sql } from 'kysely'
import { prepared } from '../../database/prepared'
import type { Db } from '../../database/tables'
import { found } from '../../utils/errors'
import { type Packed, unpackStock } from '../stock/packedStock'
import { isOneOf, stockColumns } from '../stock/stock'
import { sellingTerms } from '../stock/terms'

/** One model's terms and stock, read for at least the days that are asked for. */
export interface OnSale {
  terms: SellingTerms
  stock: Stock
}

type Row = Packed<Stock> & Pick<OnSale, 'terms'> & { id: string }

const readOnSale = prepared((values: DayRange & { carIds: string[] }) => sql<Row>`
  select c.id, ${sellingTerms(values)} as terms, ${stockColumns({ range: values })}
  from car_models c where ${isOneOf(values.carIds)}`)

/** Some models, of any businesses, on the days of a range. One statement, so prices and stock are of one instant. */
export const loadOnSale = async (db: Db, carIds: string[], range: DayRange): Promise<(carId: string) => OnSale> => {
  const rows = await readOnSale(db, { carIds, ...range })
  const models = new Map(rows.map((row) => [row.id, { terms: row.terms, stock: unpackStock(row) }]))
  return (carId) => found(models.get(carId))
}
