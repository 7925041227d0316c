import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import SaveError from '@/components/form/SaveError'
import { space } from '@/config/theme'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { rescueBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'

/** One tap gives an at-risk booking the best unit that suits it, or says that there is none. */
const MoveButton = ({ bookingId }: { bookingId: string }): ReactElement => {
  const t = useT()
  const move = useWrite(useBookingAction<void>({
    send: () => rescueBooking(bookingId),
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
