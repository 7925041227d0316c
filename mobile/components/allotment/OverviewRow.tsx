import { useNavigation } from '@react-navigation/native'
import type { FleetRow } from '@rental/contract'
import { addDays, type Day, laterDay } from '@rental/rules'
import { memo, type ReactElement, useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'
import DayCell from '@/components/allotment/DayCell'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import { COLUMN_WIDTH } from '@/components/allotment/DayHeading'
import Text from '@/components/base/Text'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { type CalendarView, hasTerms } from '@/utils/calendar'

/** `plate` is the one that a search found. */
export const OverviewLabel = ({ car, plate }: { car: FleetRow, plate?: string }): ReactElement => {
  const t = useT()
  return (
    <>
      <Text {...CELL_TEXT} variant="label">{car.model}</Text>
      <Text {...CELL_TEXT} variant="caption" color={plate || !car.active ? 'link' : 'muted'}>
        {plate ?? (car.active ? `${car.make} ${car.year}` : t('allotment.overview.hidden'))}
      </Text>
    </>
  )
}

/** No screen has room for more days than these. */
const DAYS_IN_VIEW = 8

/** The days up to those in view are drawn first, and the rest without holding up a tap. */
const Days = ({ car, view, focus }: { car: FleetRow, view: CalendarView, focus: Day }): ReactElement[] => {
  const lastInView = addDays(laterDay(focus, car.days[0]?.date ?? focus), DAYS_IN_VIEW - 1)
  const isWhole = useDeferredValue(true, false)
  const format = useFormat()
  const navigation = useNavigation()
  const marksTerms = car.days.some((day) => hasTerms(day, view))
  return car.days.filter((day) => isWhole || day.date <= lastInView).map((day) => (
    <DayCell
      key={day.date}
      day={day}
      view={view}
      marksTerms={marksTerms}
      name={`${carName(car)}, ${format.day(day.date)}`}
      onPress={() => navigation.navigate('Allotment', { carId: car.car_model_id, date: day.date, view })}
      style={styles.cell}
    />
  ))
}

/** A refetch keeps the rows that did not change, so a live update redraws only its own. */
export const OverviewDays = memo(Days)

const styles = StyleSheet.create({
  cell: { width: COLUMN_WIDTH - 2, marginHorizontal: 1, marginVertical: 2 },
})
