import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import BookingCard from '@/components/bookings/BookingCard'
import ExtendButton from '@/components/bookings/ExtendButton'
import Rescue from '@/components/bookings/Rescue'
import { space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useStanding } from '@/hooks/useBooking'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { mayExtend } from '@/utils/bookingStanding'

/** A booking on Home, with the one tap that its trouble calls for. */
const HomeCard = ({ booking, isTomorrow }: { booking: Booking, isTomorrow: boolean }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { isOwner } = useSession()
  const standing = useStanding(booking)
  const handover = booking.state === 'accepted'
    ? t('bookings.flags.pickupAt', { time: format.time(booking.start_at) })
    : t('bookings.flags.returnAt', { time: format.time(booking.end_at) })
  const action = (standing.atRisk && <Rescue booking={booking} />)
    || (mayExtend(booking, standing, isOwner) && <ExtendButton booking={booking} />)
  return (
    <BookingCard booking={booking} tag={isTomorrow ? handover : undefined}>
      {action && <View style={styles.action}>{action}</View>}
    </BookingCard>
  )
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: space.md, paddingVertical: 7 },
})

export default HomeCard
