import type { BookingMove } from '@rental/contract'
import type { ReactElement } from 'react'
import OtherBookings from '@/components/bookings/OtherBookings'
import { useT } from '@/hooks/useT'

/** The bookings that a plan gives another unit. It is on show wherever a tap would move them. */
const MoveList = ({ moves }: { moves: BookingMove[] }): ReactElement | null => {
  const t = useT()
  const bookings = moves.map((move) => ({
    ...move,
    id: move.booking_id,
    aside: `${move.from_plate} → ${move.to_plate}`,
    warning: move.at_risk ? t('bookings.stock.movedAtRisk') : undefined,
  }))
  return moves.length === 0
    ? null
    : (
        <OtherBookings
          tone="info"
          icon="swap-horiz"
          title={t('bookings.stock.moves', { count: moves.length })}
          bookings={bookings}
        />
      )
}

export default MoveList
