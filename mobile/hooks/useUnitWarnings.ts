import type { Booking } from '@rental/contract'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { useTwinNote } from '@/hooks/useTwinNote'
import type { Placement } from '@/utils/placements'

type WarnedUnit = Pick<Placement['unit'], 'id' | 'neighbour'> & Partial<Placement['unit']>

/** Why to think twice before giving a unit to a rental: its caution with the cause, and a twin of its plate. */
export const useUnitWarnings = ({ start_at }: Pick<Booking, 'start_at'>): ((unit: WarnedUnit) => string[]) => {
  const t = useT()
  const format = useFormat()
  const twinNote = useTwinNote()

  const cautionOf = ({ caution, neighbour }: WarnedUnit): string | undefined => {
    if (!caution) {
      return undefined
    }
    if (!neighbour) {
      return t(caution === 'overdue' ? 'bookings.caution.late' : 'bookings.caution.tight')
    }
    if (caution === 'overdue') {
      return t('bookings.caution.overdue', { time: format.recent(neighbour.end_at) })
    }
    return neighbour.start_at < start_at
      ? t('bookings.caution.backAt', { time: format.time(neighbour.end_at) })
      : t('bookings.caution.outAgain', { time: format.time(neighbour.start_at) })
  }

  return (unit) => [cautionOf(unit), twinNote(unit.id)].filter((line) => line !== undefined)
}
