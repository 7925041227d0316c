import type { Booking } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import MoveList from '@/components/bookings/MoveList'
import Refusal from '@/components/bookings/Refusal'
import Warnings from '@/components/bookings/Warnings'
import { space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { useUnitChange } from '@/hooks/useUnitChange'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'
import { readRescue } from '@/services/bookings'
import { placementsOf } from '@/utils/placements'

/** Why a booking is at risk, and the one tap that gets its renter a car, with all that the tap would move. */
const Rescue = ({ booking }: { booking: Booking }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const warningsOf = useUnitWarnings(booking)
  const { data, isFetching } = useRead(readRescue(booking.id))
  // A copy from before the trouble knows neither its cause nor the moves.
  const detail = data?.at_risk ? data : undefined
  const change = useUnitChange(booking.id)
  const [choosing, setChoosing] = useState(false)

  const plate = booking.plate ?? ''
  const dueAt = detail?.unit_due_at
  const cause = dueAt
    ? t('bookings.detail.stillOut', { plate, time: format.recent(dueAt) })
    : t(dueAt === null ? 'bookings.detail.blocked' : 'bookings.detail.atRisk', { plate })
  // Another unit that is overdue would be no rescue.
  const best = detail && placementsOf(detail).find(({ unit }) => unit.caution !== 'overdue')
  const stuck = detail !== undefined && !best
  const button = { small: true, writes: true, variant: 'secondary', icon: 'swap-horiz' } as const

  return (
    <View style={styles.box}>
      <Banner tone="warning" message={stuck ? `${cause} ${t('bookings.unit.noneOfModel')}` : cause} />
      <Refusal write={change} carId={booking.car_model_id} />
      {best && <MoveList moves={best.moves} />}
      {best && <Warnings plate={best.unit.plate} lines={warningsOf(best.unit)} />}
      {best
        ? (
            <Button
              {...button}
              label={t('bookings.unit.move', { plate: best.unit.plate })}
              busy={change.busy}
              onPress={() => change.run(best)}
            />
          )
        : (
            <Button
              {...button}
              label={t(stuck ? 'bookings.unit.otherModel' : 'bookings.unit.changeTitle')}
              busy={!detail && isFetching}
              onPress={() => setChoosing(true)}
            />
          )}
      {choosing && <ChangeUnitDialog bookingId={booking.id} onClose={() => setChoosing(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: space.xs },
})

export default Rescue
