import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DialogName } from '@/components/bookings/actions/BookingDialogs'
import AssignedUnit from '@/components/bookings/detail/AssignedUnit'
import ChangeCard from '@/components/bookings/detail/ChangeCard'
import Handover from '@/components/bookings/detail/Handover'
import History from '@/components/bookings/detail/History'
import MoreActions from '@/components/bookings/detail/MoreActions'
import Outlook from '@/components/bookings/detail/Outlook'
import Place from '@/components/bookings/detail/Place'
import Price from '@/components/bookings/detail/Price'
import RenterCard from '@/components/bookings/detail/RenterCard'
import StandingNotes from '@/components/bookings/detail/StandingNotes'
import Summary from '@/components/bookings/detail/Summary'
import { space } from '@/config/theme'
import type { ShownBooking } from '@/hooks/useBooking'
import type { Standing } from '@/utils/bookingStanding'
import type { Placement } from '@/utils/placements'

/** What the parts of Booking Detail share. */
export interface DetailProps {
  booking: ShownBooking
  standing: Standing
  /** The user's own choice of unit for a request, which may since have been taken. */
  picked?: Placement
  onPick: (placement: Placement) => void
  onOpen: (dialog: DialogName) => void
}

/** What decides an answer comes first, to fit a phone without scrolling. */
const BookingBody = (props: DetailProps): ReactElement => {
  const { booking, standing } = props
  return (
    <>
      <View style={styles.glance}>
        {standing.change && <ChangeCard booking={booking} change={standing.change} />}
        <Summary booking={booking} standing={standing} />
        <StandingNotes booking={booking} standing={standing} />
        <RenterCard booking={booking} />
        {standing.state === 'requested' && !standing.ended && <Outlook {...props} />}
        {booking.plate && <AssignedUnit {...props} />}
        <MoreActions {...props} />
      </View>
      {booking.picked_up_at && <Handover booking={booking} />}
      <Price booking={booking} />
      <Place booking={booking} />
      {booking.events && <History booking={booking} events={booking.events} />}
    </>
  )
}

const styles = StyleSheet.create({
  glance: { gap: space.sm },
})

export default BookingBody
