import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import History from '@/components/bookings/detail/History'
import Outlook from '@/components/bookings/detail/Outlook'
import { Handover, Place, Price } from '@/components/bookings/detail/Particulars'
import RenterCard from '@/components/bookings/detail/RenterCard'
import StandingNotes from '@/components/bookings/detail/StandingNotes'
import Summary from '@/components/bookings/detail/Summary'
import UnitRow from '@/components/bookings/detail/UnitRow'
import type { UnitOption } from '@/components/bookings/UnitChoices'
import { space } from '@/config/theme'
import type { ShownBooking } from '@/hooks/useBooking'
import { useT } from '@/hooks/useT'
import type { Standing } from '@/utils/bookingStanding'

interface BookingBodyProps {
  booking: ShownBooking
  standing: Standing
  picked?: UnitOption
  onPick: (unit: UnitOption) => void
}

/** What decides an answer comes first, to fit a phone without scrolling. */
const BookingBody = ({ booking, standing, ...choice }: BookingBodyProps): ReactElement => {
  const t = useT()
  const [changingUnit, setChangingUnit] = useState(false)
  const canChangeUnit = standing.state === 'accepted' && standing.trouble !== 'noShow'
  return (
    <>
      <View style={styles.glance}>
        <Summary booking={booking} standing={standing} />
        <StandingNotes booking={booking} standing={standing} />
        <RenterCard booking={booking} />
        {standing.state === 'requested' && !standing.ended && <Outlook booking={booking} {...choice} />}
        {booking.plate && <Card rows><UnitRow plate={booking.plate} note={t('bookings.unit.assigned')} onChange={canChangeUnit ? () => setChangingUnit(true) : undefined} /></Card>}
      </View>
      <Handover booking={booking} />
      <Price booking={booking} />
      <Place booking={booking} />
      {booking.events && <History events={booking.events} renterName={booking.renter.display_name} />}
      {changingUnit && <ChangeUnitDialog bookingId={booking.id} onClose={() => setChangingUnit(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  glance: { gap: space.sm },
})

export default BookingBody
