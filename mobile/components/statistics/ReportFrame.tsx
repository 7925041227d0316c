import type { Comparison, DayRange } from '@rental/rules'
import type { ReactElement, ReactNode } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { carName, useCars } from '@/hooks/useCars'
import { useRead } from '@/hooks/useRead'
import { ReportContext } from '@/hooks/useReport'
import { readStats } from '@/services/statistics'

interface ReportFrameProps {
  title: string
  carId?: string
  days: DayRange
  comparison: Comparison
  /** Pinned under the header. */
  top: ReactNode
  /** Above the figures, also while they load. */
  lead?: ReactNode
  /** Panels, which take the figures from `useReport`. */
  children: ReactNode
}

/** A screen of Statistics: it reads the figures of the whole fleet, or of one model, for its panels. */
const ReportFrame = ({ title, carId, days, comparison, top, lead, children }: ReportFrameProps): ReactElement => {
  const query = useRead(readStats({ ...days, compare: comparison, car_model_id: carId }))
  const fleet = useCars().data
  const car = carId && (fleet?.find(({ id }) => id === carId) ?? query.data?.top_cars[0])
  const header = car ? { title: `${carName(car)} ${car.year}`, subtitle: title } : { title }
  return (
    <Screen {...header} top={top} onRefresh={query.refetch}>
      {lead}
      <QueryState query={query}>
        {(stats) => (
          <ReportContext key={stats.from + stats.to} value={{ stats, comparison, carId }}>{children}</ReportContext>
        )}
      </QueryState>
    </Screen>
  )
}

export default ReportFrame
