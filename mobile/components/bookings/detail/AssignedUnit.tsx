import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/base/Card'
import Text from '@/components/base/Text'
import type { DetailProps } from '@/components/bookings/detail/BookingBody'
import UnitRow from '@/components/bookings/detail/UnitRow'
import { space } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'

/** The unit that a booking has: changed before the pickup, and swapped after it. */
const AssignedUnit = ({ booking, standing: { state, trouble }, onOpen }: DetailProps): ReactElement => {
  const t = useT()
  const warningsOf = useUnitWarnings(booking)
  const action = (state === 'picked_up' && { label: t('bookings.swap.action'), onPress: () => onOpen('swap') })
    || (state === 'accepted' && trouble !== 'noShow' && {
      label: t('bookings.unit.change'),
      onPress: () => onOpen('unit'),
    })
    || undefined
  const warnings = action ? warningsOf({ id: booking.car_unit_id ?? '' }) : []
  // A direct booking's notes come with it, long before its handover has a card.
  const notes = booking.picked_up_at ? null : booking.notes
  return (
    <Card rows>
      <UnitRow plate={booking.plate ?? ''} note={t('bookings.unit.assigned')} warnings={warnings} action={action} />
      {notes ? <Text selectable style={styles.notes}>{notes}</Text> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.md, paddingVertical: space.sm },
})

export default AssignedUnit
