import type { ShownObstacles } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import Obstacles from '@/components/bookings/Obstacles'
import { useT } from '@/hooks/useT'

interface NoRoomProps {
  /** What it says until Accept has been tried. */
  title: string
  refused: boolean
  carId: string
  obstacles: ShownObstacles
  children?: ReactNode
}

/** Stands over Accept where that would fail: brief at first, and with all that is in the way once it has. */
const NoRoom = ({ title, refused, obstacles, ...banner }: NoRoomProps): ReactElement => {
  const t = useT()
  const { days, changeovers } = obstacles
  const message = days.length === 0 ? t('bookings.stock.noSingleUnit') : undefined
  return refused
    ? <Obstacles {...banner} tone="danger" title={t('errors.no_unit_free')} message={message} obstacles={obstacles} />
    : <Obstacles {...banner} tone="warning" title={title} message={message} obstacles={{ changeovers }} />
}

export default NoRoom
