import { type CalendarDay, endpoints } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import type { QueryClient } from '@tanstack/react-query'
import { STALE_AFTER_STOCK } from '@/services/cars'
import { type AnswerTo, type BodyOf, call } from '@/services/data/api'
import { amend, composedRead, type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'
import { carName } from '@/utils/cars'

export const readCalendar = (carId: string, range: DayRange): Read<AnswerTo<'readCalendar'>> =>
  read('allotment', endpoints.readCalendar, { params: { id: carId }, query: range })

export const readFleetCalendar = (range: DayRange): Read<AnswerTo<'readFleetCalendar'>> =>
  read('allotment', endpoints.readFleetCalendar, { query: range })

export interface NamedCalendar {
  /** Only where there are several. */
  name?: string
  days: CalendarDay[]
}

const fetchCalendars = async (carId: string | undefined, query: DayRange, signal: AbortSignal): Promise<NamedCalendar[]> => {
  if (carId) {
    return [await call(endpoints.readCalendar, { params: { id: carId }, query, signal })]
  }
  const { cars } = await call(endpoints.readFleetCalendar, { query, signal })
  return cars.map((car) => ({ name: carName(car), days: car.days }))
}

/** What an edit works on: one car's days, or every car's. They go with the editor, so each edit starts from fresh ones. */
export const readDaysToEdit = (carId: string | undefined, { from, to }: DayRange): Read<NamedCalendar[]> =>
  composedRead(['allotment', 'edit', carId, from, to], (signal) => fetchCalendars(carId, { from, to }, signal), { gcTime: 0 })

const storeDays = (client: QueryClient, carId: string, days: CalendarDay[]): void => {
  const saved = new Map(days.map((day) => [day.date, day]))
  amend<AnswerTo<'readCalendar'>>(
    client,
    ['allotment', endpoints.readCalendar.path, { params: { id: carId } }],
    (calendar) => ({ ...calendar, days: calendar.days.map((day) => saved.get(day.date) ?? day) }),
  )
}

export const writeOverrides = (carId: string, body: BodyOf<'writeOverrides'>): Write<AnswerTo<'writeOverrides'>> =>
  write(endpoints.writeOverrides, { params: { id: carId }, body }, {
    stale: STALE_AFTER_STOCK,
    store: (client, { days }) => storeDays(client, carId, days),
  })

export const closeFleet = (body: BodyOf<'closeFleet'>): Write<AnswerTo<'closeFleet'>> =>
  write(endpoints.closeFleet, { body }, { stale: STALE_AFTER_STOCK })

export const undoEdit = (id: string): Write<void> =>
  write(endpoints.undoEdit, { params: { id } }, { stale: STALE_AFTER_STOCK })
