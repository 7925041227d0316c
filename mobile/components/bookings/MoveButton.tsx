import { endpoints } from '@rental/contract'
import { type ReactElement, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import SaveError from '@/components/form/SaveError'
import { space } from '@/config/theme'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { call } from '@/services/api'
import { Failure } from '@/services/failure'
import { toast } from '@/services/feedback'

/** One tap gives an at-risk booking the best unit that suits it, or says that there is none. */
const MoveButton = ({ bookingId }: { bookingId: string }): ReactElement => {
  const t = useT()
  const target = useRef<string>(undefined)
  const move = useWrite(useBookingAction<void>(bookingId, {
    event: 'unit_changed',
    send: async (_, params) => {
      const booking = await call(endpoints.readBooking, { params })
      // Moved already: by someone else, or by an earlier tap whose answer was lost.
      if (!booking.at_risk) {
        throw new Failure('already_handled')
      }
      target.current = booking.unit_options?.at(0)?.id
      if (!target.current) {
        throw new Failure('no_unit_free')
      }
      return call(endpoints.changeBookingUnit, { params, body: { unit_id: target.current } })
    },
    holds: (booking) => booking.car_unit_id === target.current,
    onDone: ({ plate }) => toast.success(t('bookings.unit.moved', { plate: plate ?? '' })),
  }))
  return (
    <View style={styles.box}>
      {move.failure?.code === 'no_unit_free' ? <Banner tone="warning" message={t('bookings.unit.none')} /> : <SaveError write={move} />}
      <Button small writes variant="secondary" icon="swap-horiz" label={t('bookings.unit.move')} busy={move.busy} onPress={move.run} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: space.xs },
})

export default MoveButton
