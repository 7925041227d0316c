import { useBookingAction } from '@/hooks/useBookingAction'
import { useT } from '@/hooks/useT'
import { useWrite, type WriteControl } from '@/hooks/useWrite'
import { changeBookingUnit } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { type Placement, unitChoiceOf } from '@/utils/placements'

/** Gives an accepted booking another unit. */
export const useUnitChange = (bookingId: string, onSettled?: () => void): WriteControl<Placement> => {
  const t = useT()
  return useWrite(useBookingAction<Placement>({
    send: (placement) => changeBookingUnit(bookingId, unitChoiceOf(placement)),
    onDone: ({ plate }) => toast.success(t('bookings.unit.moved', { plate: plate ?? '' })),
    onSettled,
  }))
}
