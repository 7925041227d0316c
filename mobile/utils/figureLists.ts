import type { DayRange } from '@rental/rules'
import type { BookingFilter } from '@/services/bookingLists'

const createdIn = ({ from, to }: DayRange): BookingFilter => ({ created_from: from, created_to: to })

/** The filters that find the bookings behind each kind of figure, on some days. */
const LISTS = {
  earned: ({ from, to }) => ({ state: 'returned', returned_from: from, returned_to: to }),
  created: createdIn,
  decided: (range) => ({ ...createdIn(range), outcome: 'accepted,rejected,expired' }),
  answered: (range) => ({ ...createdIn(range), outcome: 'accepted,rejected' }),
  held: ({ from, to }) => ({ held_from: from, held_to: to }),
  onTheBooks: ({ from, to }) =>
    ({ state: 'accepted,picked_up,returned', no_show: 'false', due_from: from, due_to: to }),
  upcoming: () => ({ state: 'accepted,picked_up', no_show: 'false' }),
  noShows: () => ({ state: 'accepted', no_show: 'true' }),
  turnedAway: () => ({ state: 'rejected,expired' }),
} satisfies Record<string, (range: DayRange) => BookingFilter>

export type FigureList = keyof typeof LISTS

/** Booked days belong to the model of each hold, which after a swap need not be the booking's. */
export const filterOf = (list: FigureList, range: DayRange, carId?: string): BookingFilter => ({
  ...LISTS[list](range),
  ...list === 'held' ? { held_car_model_id: carId } : { car_model_id: carId },
})
