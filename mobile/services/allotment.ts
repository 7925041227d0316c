import { type CalendarDay, endpoints } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import type { QueryClient } from '@tanstack/react-query'
import { STALE_AFTER_STOCK } from '@/services/cars'
import { type AnswerTo, type BodyOf, call } from '@/services/data/api'
import { amend, composedRead, type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'
import type { NamedCalendar } from '@/utils/calendar'
import { carName } from '@/utils/cars'

export const readCalendar = (carId: string, range: DayRange): Read<AnswerTo<'readCalendar'>> =>
  read('allotment', endpoints.readCalendar, { params: { id: carId }, query: range })

export const readFleetCalendar = (range: DayRange): Read<AnswerTo<'readFleetCalendar'>> =>
  read('allotment', endpoints.readFleetCalendar, { query: range })

const fetchCalendars = async (
  carId: string | undefined,
  query: DayRange,
  signal: AbortSignal,
): Promise<NamedCalendar[]> => {
  if (carId) {
    return [{ id: carId, ...await call(endpoints.readCalendar, { params: { id: carId }, query, signal }) }]
  }
  const { cars } = await call(endpoints.readFleetCalendar, { query, signal })
  return cars.map((car) => ({ ...car, id: car.car_model_id, name: carName(car) }))
}

/**
 * What an edit works on: one car's days, or every car's. They go with the editor, so each edit starts from fresh ones.
 */
export const readDaysToEdit = (carId: string | undefined, { from, to }: DayRange): Read<NamedCalendar[]> =>
  composedRead(
    ['allotment', 'edit', carId, from, to],
    (signal) => fetchCalendars(carId, { from, to }, signal),
    { gcTime: 0 },
  )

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

export const editFleet = (body: BodyOf<'editFleet'>): Write<AnswerTo<'editFleet'>> =>
  write(endpoints.editFleet, { body }, { stale: STALE_AFTER_STOCK })

export const undoEdit = (id: string): Write<void> =>
  write(endpoints.undoEdit, { params: { id } }, { stale: STALE_AFTER_STOCK })
