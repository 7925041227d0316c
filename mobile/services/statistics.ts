import { endpoints, exportName, type Stats } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import { call, type QueryOf } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { shareCsv } from '@/services/shareFile'

export const readStats = (query: QueryOf<'readStats'>): Read<Stats> => read('stats', endpoints.readStats, { query })

/** Hands the period's rentals to the share sheet. */
export const exportStats = async ({ from, to }: DayRange, carId?: string): Promise<void> => {
  const text = await call(endpoints.exportStats, { query: { from, to, car_model_id: carId } })
  // Reading the answer as text drops its byte order mark, without which Excel garbles accented names.
  await shareCsv(exportName({ from, to }), text.replace(/^\ufeff?/, '\ufeff'))
}
