import { endpoints, type ExportFormat, exportName, type ListSums, type Stats } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import type { BookingFilter } from '@/services/bookingLists'
import { call, type QueryOf } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { shareExport } from '@/services/shareFile'

export const readStats = (query: QueryOf<'readStats'>): Read<Stats> => read('stats', endpoints.readStats, { query })

export const readListSums = (filter: BookingFilter): Read<ListSums> =>
  read('bookings', endpoints.readListSums, { query: filter })

/** Hands the period's rentals to the share sheet. */
export const exportStats = async ({ from, to }: DayRange, format: ExportFormat, carId?: string): Promise<void> => {
  const file = await call(endpoints.exportStats, { query: { from, to, format, car_model_id: carId } })
  await shareExport(exportName({ from, to }, format), format, new Uint8Array(file))
}
