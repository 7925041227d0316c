import { type CalendarDay, endpoints } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { carName } from '@/hooks/useCars'
import { call } from '@/services/api'

export interface NamedCalendar {
  /** Only where there are several. */
  name?: string
  days: CalendarDay[]
}

/** What an edit works on: one car's days, or every car's. They are dropped with the editor, so the next edit starts from fresh ones. */
export const useCalendars = (carId: string | undefined, { from, to }: DayRange): UseQueryResult<NamedCalendar[]> => useQuery({
  queryKey: ['allotment', 'edit', carId, from, to],
  gcTime: 0,
  queryFn: async ({ signal }): Promise<NamedCalendar[]> => (carId
    ? [await call(endpoints.readCalendar, { params: { id: carId }, query: { from, to }, signal })]
    : (await call(endpoints.readFleetCalendar, { query: { from, to }, signal })).cars.map((car) => ({ name: carName(car), days: car.days }))),
})
