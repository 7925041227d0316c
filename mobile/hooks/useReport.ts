import { useNavigation } from '@react-navigation/native'
import type { Stats } from '@rental/contract'
import type { Comparison, DayRange } from '@rental/rules'
import { createContext, useContext } from 'react'
import { carName, useCars } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { BookingFilter } from '@/services/bookingLists'
import type { Wording } from '@/utils/changes'
import { type FigureList, filterOf } from '@/utils/figureLists'
import type { PeriodParams } from '@/utils/periods'

interface Subject {
  stats: Stats
  comparison: Comparison
  /** The one model that the figures are about, if not the whole fleet. */
  carId?: string
}

export const ReportContext = createContext<Subject | null>(null)

export interface Report extends Subject, Wording {
  /** For opening another screen of Statistics on the same period. */
  params: Required<PeriodParams>
  /** `Toyota Avanza 2022` */
  modelName: (carId: string) => string
  isDeleted: (carId: string) => boolean
  /** Opens the bookings behind a figure: of the whole period, unless another `range`, or null for none, is given. */
  openList: (list: FigureList, title: string, within?: { range?: DayRange | null, filter?: BookingFilter }) => void
}

/** What every panel of Statistics needs: the figures, their wording, and the way to the bookings behind them. */
export const useReport = (): Report => {
  const subject = useContext(ReportContext) as Subject
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const cars = useCars().data
  const { stats, comparison, carId } = subject

  return {
    ...subject,
    t,
    format,
    counted: (key, count) => t(key, { count, n: format.number(count) }),
    params: { from: stats.from, to: stats.to, compare: comparison },
    modelName: (id) => {
      const car = stats.top_cars.find((row) => row.car_model_id === id) ?? cars?.find((row) => row.id === id)
      return car ? `${carName(car)} ${car.year}` : ''
    },
    isDeleted: (id) => cars?.every((car) => car.id !== id) ?? false,
    openList: (list, title, { range = stats, filter } = {}) => navigation.navigate('BookingList', {
      title,
      subtitle: range ? format.dayRange(range) : undefined,
      filter: { ...filterOf(list, range ?? stats, carId), ...filter },
    }),
  }
}
