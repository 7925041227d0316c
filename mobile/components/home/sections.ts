import type { Booking, Home } from '@rental/contract'
import type { IconName } from '@/components/base/Icon'
import { bookingsOnHome } from '@/services/home'
import { answerDueAt, standingOf } from '@/utils/bookingStanding'

/** In the order shown. Requests lead, because only they are lost by waiting. */
const SECTIONS = [
  { key: 'requests', icon: 'hourglass-top', alarming: false },
  { key: 'overdue', icon: 'error-outline', alarming: true },
  { key: 'atRisk', icon: 'warning-amber', alarming: true },
  { key: 'missed', icon: 'person-off', alarming: true },
  { key: 'pickups', icon: 'north-east', alarming: false },
  { key: 'returns', icon: 'south-west', alarming: false },
  { key: 'tomorrow', icon: 'wb-twilight', alarming: false },
] as const satisfies { key: string, icon: IconName, alarming: boolean }[]

export type HomeSection = (typeof SECTIONS)[number] & {
  bookings: Booking[]
  /** How many handovers after its last the server has left out. */
  more: number
  /** For its heading. Missed pickups that run into the part left out can only be counted as "5+". */
  count: string
}

const sectionKeyOf = (home: Home, booking: Booking, now: number): HomeSection['key'] | undefined => {
  const { state, change, trouble, atRisk } = standingOf(booking, now)
  const isIn = (list: Booking[]): boolean => list.some(({ id }) => id === booking.id)
  if (state === 'requested' || change) {
    return 'requests'
  }
  if (atRisk) {
    return 'atRisk'
  }
  if (trouble) {
    return trouble === 'overdue' ? 'overdue' : 'missed'
  }
  return (['pickups', 'returns', 'tomorrow'] as const).find((name) => isIn(home[name]))
}

/** What `?limit=` has cut, under the section in which each list was cut. At-risk pickups are on show regardless. */
const leftOut = (home: Home, now: number, endOfToday: number): Partial<Record<HomeSection['key'], number>> => {
  const { pickups, returns, tomorrow, at_risk, counts } = home
  const shownAtRisk = at_risk.filter(({ id, start_at }) =>
    Date.parse(start_at) < endOfToday && !pickups.some((pickup) => pickup.id === id))
  const cutAmongMissed = pickups.every(({ start_at }) => Date.parse(start_at) <= now)
  return {
    [cutAmongMissed ? 'missed' : 'pickups']: Math.max(0, counts.pickups - pickups.length - shownAtRisk.length),
    returns: counts.returns - returns.length,
    tomorrow: counts.tomorrow - tomorrow.length,
  }
}

/** The sections that are not empty. Each booking stands in one, by the clock and not by the age of the answer. */
export const homeSections = (home: Home, now: number, endOfToday: number): HomeSection[] => {
  const unique = [...new Map(bookingsOnHome(home).map((booking) => [booking.id, booking])).values()]
  const keys = unique.map((booking) => sectionKeyOf(home, booking, now))
  const cut = leftOut(home, now, endOfToday)
  return SECTIONS.flatMap((section) => {
    const bookings = unique.filter((_, index) => keys[index] === section.key)
    if (section.key === 'requests') {
      bookings.sort((a, b) => answerDueAt(a) - answerDueAt(b))
    }
    const more = cut[section.key] ?? 0
    const count = section.key === 'missed' && more > 0 ? `${bookings.length}+` : String(bookings.length + more)
    return bookings.length + more > 0 ? { ...section, bookings, more, count } : []
  })
}
