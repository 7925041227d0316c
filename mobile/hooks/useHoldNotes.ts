import type { TimelineHold } from '@rental/contract'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** Says where a hold differs from its booking's booked time: an early pickup, swaps, a late return. */
export const useHoldNotes = (): ((hold: TimelineHold) => string[]) => {
  const t = useT()
  const format = useFormat()
  return ({ state, from, to, start_at, end_at, swapped_from, swapped_to }) => {
    const [began, ended] = [format.dateTime(from), format.dateTime(to)]
    const notes = [
      swapped_from
        ? t('allotment.timeline.swappedFrom', { plate: swapped_from, time: began })
        : from < start_at && t('allotment.timeline.earlyPickup', { time: began }),
      swapped_to && t('allotment.timeline.swappedTo', { plate: swapped_to, time: ended }),
      state === 'returned' && t(`allotment.timeline.${to > end_at ? 'lateReturn' : 'return'}`, { time: ended }),
    ]
    return notes.flatMap((note) => note || [])
  }
}
