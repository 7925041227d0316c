import { useNavigation } from '@react-navigation/native'
import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import QueryState from '@/components/base/QueryState'
import Section from '@/components/base/Section'
import BookingCard from '@/components/bookings/BookingCard'
import { useFormat } from '@/hooks/useFormat'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readFirstBookings } from '@/services/bookingLists'

const SHOWN = 3

const KINDS = {
  requests: { state: 'requested', title: 'allotment.requests' },
  booked: { state: 'accepted,picked_up', title: 'allotment.day.bookings' },
} as const

interface DayBookingsProps {
  carId: string
  date: Day
  kind: keyof typeof KINDS
  /** How many the calendar counts. */
  count: number
}

/** The first few of a day's requests or bookings, and the way to the rest. */
const DayBookings = ({ carId, date, kind, count }: DayBookingsProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const filter = { car_model_id: carId, on: date, state: KINDS[kind].state }
  const query = useRead(readFirstBookings(filter, SHOWN))
  return (
    <Section title={t(KINDS[kind].title, { count })}>
      <QueryState query={query}>
        {({ items, next_cursor }) => (
          <>
            {items.map((booking) => <BookingCard key={booking.id} booking={booking} />)}
            {next_cursor && (
              <Button
                small
                variant="text"
                label={t('allotment.day.showAll', { count })}
                onPress={() => navigation.navigate('BookingList', { title: format.day(date), filter })}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  )
}

export default DayBookings
