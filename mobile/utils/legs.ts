import type { Booking, BookingDetail } from '@rental/contract'

/** The part of a rental that the renter drove in one car. A swap starts another. */
export interface Leg {
  /** Which of the booking's holds it is, unless it is the last. */
  hold?: number
  plate: string
  /** When the car was handed over, and when it came back. */
  from: string | null
  to: string | null
  odometer_out: number | null
  odometer_in: number | null
  isFirst: boolean
  isLast: boolean
}

type Rental = Booking & Partial<Pick<BookingDetail, 'holds'>>

/** The leg of the car that the booking has now. Its readings are the booking's own, which a write updates first. */
export const lastLeg = (booking: Rental): Leg => {
  const { holds = [], plate, picked_up_at, returned_at, odometer_out, odometer_in } = booking
  const swappedAt = holds.at(-2)?.to
  const from = swappedAt ?? picked_up_at
  return { plate: plate ?? '', from, to: returned_at, odometer_out, odometer_in, isFirst: !swappedAt, isLast: true }
}

/** Oldest first. */
export const legsOf = (booking: Rental): Leg[] => {
  const earlier = (booking.holds ?? []).slice(0, -1).map((hold, index): Leg => ({
    ...hold,
    hold: index,
    from: index === 0 ? booking.picked_up_at : hold.from,
    isFirst: index === 0,
    isLast: false,
  }))
  return [...earlier, lastLeg(booking)]
}
