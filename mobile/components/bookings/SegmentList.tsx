import type { Booking } from '@rental/contract'
import { PAST_STATES } from '@rental/rules'
import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import BookingCard from '@/components/bookings/BookingCard'
import { useBookingList } from '@/hooks/useBookingList'
import type { PagedRows } from '@/hooks/useRead'
import { useRequests } from '@/hooks/useRequests'
import { useT } from '@/hooks/useT'

export const SEGMENTS = ['requests', 'upcoming', 'ongoing', 'past'] as const
export type Segment = (typeof SEGMENTS)[number]

const STATES = { upcoming: 'accepted', ongoing: 'picked_up', past: PAST_STATES.join(',') }

const ICONS = { requests: 'inbox', upcoming: 'event-available', ongoing: 'vpn-key', past: 'history' } as const

const Cards = ({ segment, list }: { segment: Segment, list: PagedRows<Booking> }): ReactElement => {
  const t = useT()
  const empty = {
    icon: ICONS[segment],
    title: t(`bookings.empty.${segment}.title`),
    message: t(`bookings.empty.${segment}.message`),
  }
  return <PagedList list={list} renderItem={(booking) => <BookingCard booking={booking} />} empty={empty} />
}

const Requests = (): ReactElement => <Cards segment="requests" list={useRequests()} />

const InStates = ({ segment }: { segment: keyof typeof STATES }): ReactElement =>
  <Cards segment={segment} list={useBookingList({ state: STATES[segment] })} />

const SegmentList = ({ segment }: { segment: Segment }): ReactElement =>
  (segment === 'requests' ? <Requests /> : <InStates segment={segment} />)

export default SegmentList
