import { netOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import type { DetailProps } from '@/components/bookings/detail/BookingBody'
import FreeDays from '@/components/bookings/detail/FreeDays'
import UnitRow from '@/components/bookings/detail/UnitRow'
import MoveList from '@/components/bookings/MoveList'
import OtherBookings from '@/components/bookings/OtherBookings'
import UnitChoices from '@/components/bookings/UnitChoices'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'
import { type Placement, placementsOf } from '@/utils/placements'

/** What accepting a request would mean: its stock, its unit, and the other bookings affected. */
const Outlook = ({ booking, picked, onPick }: DetailProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const warningsOf = useUnitWarnings(booking)
  const [choosing, setChoosing] = useState(false)
  const { days = [], shuts_out: shutOut = [] } = booking
  const placements = placementsOf(booking)
  const chosen = placements.find(({ key }) => key === picked?.key)
  const offered = chosen ?? placements.at(0)
  const hasChoice = placements.length > 1

  const noteOn = ({ moves }: Placement): string => {
    if (moves.length > 0) {
      return t('bookings.unit.afterMoves', { count: moves.length })
    }
    return t(`bookings.unit.${(!hasChoice && 'only') || (chosen ? 'chosen' : 'best')}`)
  }
  const choose = (placement: Placement): void => {
    onPick(placement)
    setChoosing(false)
  }

  return (
    <>
      {days.length > 0 && (
        <Card rows>
          <FreeDays carId={booking.car_model_id} days={days} />
          {offered && (
            <UnitRow
              plate={offered.unit.plate}
              note={noteOn(offered)}
              warnings={warningsOf(offered.unit)}
              action={hasChoice ? { label: t('bookings.unit.change'), onPress: () => setChoosing(true) } : undefined}
            />
          )}
        </Card>
      )}
      {offered && <MoveList moves={offered.moves} />}
      {shutOut.length > 0 && (
        <OtherBookings
          tone="warning"
          icon="warning-amber"
          title={t('bookings.stock.shutsOut', { count: shutOut.length })}
          bookings={shutOut.map((other) => ({ ...other, aside: format.money(netOf(other)) }))}
        />
      )}
      {choosing && offered && (
        <Dialog title={t('bookings.unit.chooseTitle')} onClose={() => setChoosing(false)}>
          <UnitChoices booking={booking} placements={placements} value={offered} onPick={choose} />
        </Dialog>
      )}
    </>
  )
}

export default Outlook
