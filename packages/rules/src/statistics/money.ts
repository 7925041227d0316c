import { sumOf } from './sums'

/** Some bookings, and what the business keeps of them. */
export interface NetSum {
  count: number
  net: number
}

/** Bookings that are accepted or out. */
export interface LiveSum extends NetSum {
  isNoShow: boolean
  /** Their booked end is in the period. */
  isDue: boolean
}

interface Takings {
  earnings: number
  rentals: number
}

export interface UpcomingFigures {
  upcoming_earnings: number
  upcoming_bookings: number
  no_shows: number
  on_the_books: number
  bookings_on_the_books: number
}

const netOfAll = (sums: NetSum[]): number => sumOf(sums, (sum) => sum.net)

const countOfAll = (sums: NetSum[]): number => sumOf(sums, (sum) => sum.count)

/** What is still to be earned, and what the period has on the books. An overdue car earns; a no-show never will. */
export const upcomingFigures = (live: LiveSum[], returnedAndDue: NetSum[]): UpcomingFigures => {
  const upcoming = live.filter((sum) => !sum.isNoShow)
  const onTheBooks = [...upcoming.filter((sum) => sum.isDue), ...returnedAndDue]
  return {
    upcoming_earnings: netOfAll(upcoming),
    upcoming_bookings: countOfAll(upcoming),
    no_shows: countOfAll(live) - countOfAll(upcoming),
    on_the_books: netOfAll(onTheBooks),
    bookings_on_the_books: countOfAll(onTheBooks),
  }
}

/** The marketplace brought whatever the business did not book itself. */
export const sourceFigures = (all: Takings, direct: NetSum[]): Record<'marketplace' | 'direct', Takings> => ({
  marketplace: { earnings: all.earnings - netOfAll(direct), rentals: all.rentals - countOfAll(direct) },
  direct: { earnings: netOfAll(direct), rentals: countOfAll(direct) },
})
