import { netOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import FreeDays from '@/components/bookings/detail/FreeDays'
import OtherBookings from '@/components/bookings/detail/OtherBookings'
import UnitRow from '@/components/bookings/detail/UnitRow'
import UnitChoices, { type UnitOption } from '@/components/bookings/UnitChoices'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

interface OutlookProps {
  booking: ShownBooking
  /** The user's own choice of unit, which may since have been taken. */
  picked?: UnitOption
  onPick: (unit: UnitOption) => void
}

/** What accepting a request would mean: its stock, its unit, and the other bookings affected. */
const Outlook = ({ booking, picked, onPick }: OutlookProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const mayAccept = useSession().business.status === 'active'
  const [choosing, setChoosing] = useState(false)
  const { days = [], unit_options: options = [], moves = [], shuts_out: shutOut = [] } = booking
  const chosen = options.find(({ id }) => id === picked?.id)
  const unit = chosen ?? options.at(0)
  const note = (options.length === 1 && 'only') || (chosen ? 'chosen' : 'best')
  const choose = (choice: UnitOption): void => {
    onPick(choice)
    setChoosing(false)
  }
  return (
    <>
      {days.length > 0 && (
        <Card rows>
          <FreeDays carId={booking.car_model_id} days={days} />
          {unit && <UnitRow plate={unit.plate} note={t(`bookings.unit.${note}`)} onChange={options.length > 1 ? () => setChoosing(true) : undefined} />}
        </Card>
      )}
      {mayAccept && days.length > 0 && !unit && moves.length === 0 && (
        <Banner tone="warning" title={t('bookings.stock.noRoom')} message={days.every(({ free }) => free > 0) ? t('bookings.stock.noSingleUnit') : undefined} />
      )}
      {moves.length > 0 && (
        <OtherBookings
          tone="info"
          icon="swap-horiz"
          title={t('bookings.stock.moves', { count: moves.length })}
          bookings={moves.map((move) => ({ ...move, id: move.booking_id, aside: `${move.from_plate} → ${move.to_plate}` }))}
        />
      )}
      {shutOut.length > 0 && (
        <OtherBookings
          tone="warning"
          icon="warning-amber"
          title={t('bookings.stock.shutsOut', { count: shutOut.length })}
          bookings={shutOut.map((other) => ({ ...other, aside: format.money(netOf(other)) }))}
        />
      )}
      {choosing && unit && (
        <Dialog title={t('bookings.unit.chooseTitle')} onClose={() => setChoosing(false)}>
          <UnitChoices options={options} value={unit} onPick={choose} />
        </Dialog>
      )}
    </>
  )
}

export default Outlook
