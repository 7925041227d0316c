import type { Booking, ShownPlan } from '@rental/contract'
import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import MoveList from '@/components/bookings/MoveList'
import Warnings from '@/components/bookings/Warnings'
import { useT } from '@/hooks/useT'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'

/** What new dates would do to the units: the booking's own, its caution, and the others that move. */
const PlanOutcome = ({ booking, plan: { unit, moves } }: { booking: Booking, plan: ShownPlan }): ReactElement => {
  const t = useT()
  const warningsOf = useUnitWarnings(booking)
  return (
    <>
      {unit.id !== booking.car_unit_id && (
        <Banner icon="vpn-key" message={t('bookings.change.newUnit', { plate: unit.plate })} />
      )}
      <Warnings plate={unit.plate} lines={warningsOf(unit)} />
      <MoveList moves={moves} />
    </>
  )
}

export default PlanOutcome
