import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** `45,210 km` */
export const useKilometres = (): ((distance: number) => string) => {
  const t = useT()
  const format = useFormat()
  return (distance) => t('bookings.handover.km', { distance: format.number(distance) })
}
