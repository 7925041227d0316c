import type { Booking, Home } from '@rental/contract'
import type { IconName } from '@/components/base/Icon'
import { standingOf } from '@/utils/bookingStanding'

/** In the order shown. Requests lead, because only they are lost by waiting. */
const SECTIONS = [
  { key: 'requests', icon: 'hourglass-top', alarming: false },
  { key: 'overdue', icon: 'error-outline', alarming: true },
  { key: 'atRisk', icon: 'warning-amber', alarming: true },
  { key: 'missed', icon: 'person-off', alarming: true },
  { key: 'pickups', icon: 'north-east', alarming: false },
  { key: 'returns', icon: 'south-west', alarming: false },
] as const satisfies { key: string, icon: IconName, alarming: boolean }[]

export type HomeSection = (typeof SECTIONS)[number] & {
  bookings: Booking[]
  /** How many handovers after its last the server has left out. */
  more: number
  /** For its heading. Missed pickups that run into the part left out can only be counted as "5+". */
  count: string
}

const sectionKeyOf = (booking: Booking, now: number): HomeSection['key'] | undefined => {
  const { state, trouble, atRisk } = standingOf(booking, now)
  if (state === 'picked_up') {
    return trouble ? 'overdue' : 'returns'
  }
  if (state === 'accepted') {
    return (atRisk && 'atRisk') || (trouble ? 'missed' : 'pickups')
  }
  return state === 'requested' ? 'requests' : undefined
}

/** What `?limit=` has cut, under the section in which each list was cut. At-risk pickups are on show regardless. */
const leftOut = (home: Home, now: number, endOfToday: number): Partial<Record<HomeSection['key'], number>> => {
  const { pickups, returns, at_risk, counts } = home
  const shownAtRisk = at_risk.filter(({ id, start_at }) =>
    Date.parse(start_at) < endOfToday && !pickups.some((pickup) => pickup.id === id))
  const cutAmongMissed = pickups.every(({ start_at }) => Date.parse(start_at) <= now)
  return {
    [cutAmongMissed ? 'missed' : 'pickups']: Math.max(0, counts.pickups - pickups.length - shownAtRisk.length),
    returns: counts.returns - returns.length,
  }
}

/** The sections that have something in them. Each booking stands in one, by the clock and not by the age of the answer. */
export const homeSections = (home: Home, now: number, endOfToday: number): HomeSection[] => {
  const dueToday = [...home.requests, ...home.overdue, ...home.at_risk, ...home.pickups, ...home.returns]
  const unique = [...new Map(dueToday.map((booking) => [booking.id, booking])).values()]
  const cut = leftOut(home, now, endOfToday)
  return SECTIONS.flatMap((section) => {
    const bookings = unique.filter((booking) => sectionKeyOf(booking, now) === section.key)
    const more = cut[section.key] ?? 0
    const count = section.key === 'missed' && more > 0 ? `${bookings.length}+` : String(bookings.length + more)
    return bookings.length + more > 0 ? { ...section, bookings, more, count } : []
  })
}
