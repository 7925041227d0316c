import type { Booking, Home } from '@rental/contract'
import type { IconName } from '@/components/base/Icon'
import { bookingsOnHome } from '@/services/home'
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

export type HomeSection = (typeof SECTIONS)[number] & { bookings: Booking[] }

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

/** The sections that have something in them. Each booking stands in one, by the clock and not by the age of the answer. */
export const homeSections = (home: Home, now: number): HomeSection[] => {
  const bookings = [...new Map(bookingsOnHome(home).map((booking) => [booking.id, booking])).values()]
  return SECTIONS
    .map((section) => ({ ...section, bookings: bookings.filter((booking) => sectionKeyOf(booking, now) === section.key) }))
    .filter((section) => section.bookings.length > 0)
}
