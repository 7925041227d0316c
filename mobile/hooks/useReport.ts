import { useNavigation } from '@react-navigation/native'
import type { Stats } from '@rental/contract'
import type { BookingState, Day, DayRange } from '@rental/rules'
import { createContext, useContext } from 'react'
import { useCars } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { BookingFilter } from '@/services/bookingLists'
import type { Wording } from '@/utils/figures'

interface Subject {
  stats: Stats
  /** The one model that the figures are about, if not the whole fleet. */
  carId?: string
}

export const ReportContext = createContext<Subject | null>(null)

export interface Report extends Subject, Wording {
  isDeleted: (carId: string) => boolean
  /** The bookings behind the earnings of the period, of a stretch of it, or of one unit. */
  openReturned: (within?: { range?: DayRange, unit?: Stats['units'][number] }) => void
  /** The bookings behind one count of `bookings_by_state`. */
  openCreated: (state: BookingState) => void
  openAllotment: (carId: string, date?: Day) => void
}

/** What every panel of Statistics needs: the figures, their wording, and the ways to what lies behind them. */
export const useReport = (): Report => {
  const subject = useContext(ReportContext) as Subject
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const cars = useCars().data
  const { stats, carId } = subject
  const openList = (name: string, range: DayRange, filter: BookingFilter): void =>
    navigation.navigate('BookingList', { title: `${name} · ${format.dayRange(range)}`, filter: { ...filter, car_model_id: carId } })

  return {
    ...subject,
    t,
    format,
    counted: (key, count) => t(key, { count, n: format.number(count) }),
    isDeleted: (id) => cars?.every((car) => car.id !== id) ?? false,
    openReturned: ({ range = stats, unit } = {}) => openList(unit?.plate ?? t('statistics.figures.earnings'), range, {
      state: 'returned', returned_from: range.from, returned_to: range.to, car_unit_id: unit?.car_unit_id,
    }),
    openCreated: (state) => openList(t(`states.${state}`), stats, { state, created_from: stats.from, created_to: stats.to }),
    openAllotment: (id, date) => navigation.navigate('Allotment', { carId: id, date }),
  }
}
