import type { Booking } from '@rental/contract'
import { PAST_STATES } from '@rental/rules'
import type { ReactElement } from 'react'
import List, { type ListProps } from '@/components/base/List'
import PagedList from '@/components/base/PagedList'
import QueryState from '@/components/base/QueryState'
import BookingCard from '@/components/bookings/BookingCard'
import { useBookingList } from '@/hooks/useBookingList'
import { useRequests } from '@/hooks/useRequests'
import { useT } from '@/hooks/useT'

export const SEGMENTS = ['requests', 'upcoming', 'ongoing', 'past'] as const
export type Segment = (typeof SEGMENTS)[number]

const STATES = { upcoming: 'accepted', ongoing: 'picked_up', past: PAST_STATES.join(',') }

const ICONS = { requests: 'inbox', upcoming: 'event-available', ongoing: 'vpn-key', past: 'history' } as const

const useCards = (segment: Segment): Pick<ListProps<Booking>, 'renderItem' | 'empty'> => {
  const t = useT()
  const empty = {
    icon: ICONS[segment],
    title: t(`bookings.empty.${segment}.title`),
    message: t(`bookings.empty.${segment}.message`),
  }
  return { empty, renderItem: (booking) => <BookingCard booking={booking} /> }
}

const Requests = (): ReactElement => {
  const { query, items } = useRequests()
  const cards = useCards('requests')
  return <QueryState query={query}>{() => <List items={items} onRefresh={query.refetch} {...cards} />}</QueryState>
}

const InStates = ({ segment }: { segment: keyof typeof STATES }): ReactElement =>
  <PagedList list={useBookingList({ state: STATES[segment] })} {...useCards(segment)} />

const SegmentList = ({ segment }: { segment: Segment }): ReactElement =>
  (segment === 'requests' ? <Requests /> : <InStates segment={segment} />)

export default SegmentList
