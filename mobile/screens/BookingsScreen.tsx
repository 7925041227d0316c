import { PAST_STATES } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import Segments from '@/components/base/Segments'
import BookingCard from '@/components/bookings/BookingCard'
import { useBookingList } from '@/hooks/useBookingList'
import { useT } from '@/hooks/useT'

const SEGMENTS = {
  requests: { state: 'requested', icon: 'inbox' },
  upcoming: { state: 'accepted', icon: 'event-available' },
  ongoing: { state: 'picked_up', icon: 'vpn-key' },
  past: { state: PAST_STATES.join(','), icon: 'history' },
} as const
type Segment = keyof typeof SEGMENTS

const BookingsScreen = (): ReactElement => {
  const t = useT()
  const [segment, setSegment] = useState<Segment>('requests')
  const { state, icon } = SEGMENTS[segment]
  const list = useBookingList({ state })
  const options = (Object.keys(SEGMENTS) as Segment[]).map((value) => ({ value, label: t(`bookings.segments.${value}`) }))
  return (
    <Screen title={t('tabs.Bookings')} scroll={false} top={<Segments options={options} value={segment} onChange={setSegment} />}>
      <PagedList
        key={segment}
        list={list}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={{ icon, title: t(`bookings.empty.${segment}.title`), message: t(`bookings.empty.${segment}.message`) }}
      />
    </Screen>
  )
}

export default BookingsScreen
