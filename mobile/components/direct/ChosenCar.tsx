import type { Car } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import QueryState from '@/components/base/QueryState'
import SwitchRow from '@/components/base/SwitchRow'
import UnitRow from '@/components/bookings/detail/UnitRow'
import MoveList from '@/components/bookings/MoveList'
import Obstacles from '@/components/bookings/Obstacles'
import UnitChoices from '@/components/bookings/UnitChoices'
import type { DirectBookingForm } from '@/hooks/useDirectBookingForm'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'
import type { Placement } from '@/utils/placements'

/** What the chosen model offers: its unit, any moves, and a driver. Or else what is in the way. */
const ChosenCar = ({ booking, car }: { booking: DirectBookingForm, car: Car }): ReactElement | null => {
  const t = useT()
  const format = useFormat()
  const { typed, unitId, placement, room: { offer, plan, placements } } = booking
  const warningsOf = useUnitWarnings(typed)
  const [choosing, setChoosing] = useState(false)

  if (plan?.error?.code === 'no_unit_free') {
    return <Obstacles tone="warning" title={t('errors.no_unit_free')} carId={car.id} obstacles={plan.error.details} />
  }
  if (!offer || !placement) {
    return plan ? <QueryState query={plan}>{() => null}</QueryState> : null
  }

  const isNamed = placement.key === unitId
  const lostUnit = !isNamed && car.units.find((unit) => unit.id === unitId)
  const suggested = placements.length > 1 ? 'bookings.unit.best' : 'bookings.unit.only'
  const note = placement.moves.length > 0
    ? t('bookings.unit.afterMoves', { count: placement.moves.length })
    : t(isNamed ? 'bookings.unit.chosen' : suggested)
  const change = placements.length > 1
    ? { label: t('direct.car.otherUnit'), onPress: () => setChoosing(true) }
    : undefined
  const pick = ({ unit, moves }: Placement): void => {
    booking.setUnitId(moves.length > 0 ? null : unit.id)
    setChoosing(false)
  }

  return (
    <>
      {lostUnit && (
        <Banner
          tone="warning"
          message={t('direct.car.unitTaken', { plate: lostUnit.plate, instead: placement.unit.plate })}
        />
      )}
      <Card rows>
        <UnitRow plate={placement.unit.plate} note={note} warnings={warningsOf(placement.unit)} action={change} />
        {offer.total_with_driver !== null && (
          <SwitchRow
            icon="person"
            title={t('direct.withDriver')}
            subtitle={t('direct.driverExtra', { price: format.money(offer.total_with_driver - offer.total) })}
            value={typed.with_driver}
            onChange={(wanted) => booking.form.setValue('with_driver', wanted)}
          />
        )}
      </Card>
      <MoveList moves={placement.moves} />
      {choosing && (
        <Dialog title={t('bookings.unit.chooseTitle')} onClose={() => setChoosing(false)}>
          <UnitChoices
            booking={{ start_at: typed.start_at, requested_car_model_id: car.id }}
            placements={placements}
            value={placement}
            onPick={pick}
          />
        </Dialog>
      )}
    </>
  )
}

export default ChosenCar
