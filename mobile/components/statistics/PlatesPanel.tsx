import { useNavigation } from '@react-navigation/native'
import type { PlateFigures } from '@rental/contract'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Text from '@/components/base/Text'
import Note from '@/components/statistics/Note'
import Ranking, { type RowLook } from '@/components/statistics/Ranking'
import { useReport } from '@/hooks/useReport'
import { type Measure, PLATE_MEASURES } from '@/utils/rankings'

/** Each plate of one model, or of the whole fleet. */
const PlatesPanel = (): ReactElement => {
  const { t, counted, stats, carId, modelName, isDeleted, openList } = useReport()
  const navigation = useNavigation()
  if (stats.units.length === 0) {
    const text = t(carId ? 'statistics.cars.noUnits' : 'statistics.empty.noCarsThen')
    return <Card><Note icon="directions-car" text={text} /></Card>
  }

  /** To the bookings behind the figure on show. A unit that has none leads to its timeline. */
  const wayOn = (unit: PlateFigures, by: Measure<PlateFigures>): RowLook['onPress'] => {
    const { car_model_id, car_unit_id, plate } = unit
    const asksForDays = by.name === 'utilisation' && unit.booked_days > 0
    if (unit.rentals > 0 && !asksForDays) {
      return () => openList('earned', plate, { filter: { car_unit_id } })
    }
    if (unit.booked_days > 0) {
      return () => openList('held', plate, { filter: { held_car_unit_id: car_unit_id } })
    }
    const openTimeline = (): void => navigation.navigate('UnitTimeline', { carId: car_model_id, unitId: car_unit_id })
    return isDeleted(car_model_id) ? undefined : openTimeline
  }
  const mostDays = stats.units.reduce((most, unit) => Math.max(most, unit.fleet_unit_days), 0)
  const lookOf = (unit: PlateFigures, by: Measure<PlateFigures>): RowLook => ({
    key: unit.car_unit_id,
    title: unit.plate,
    about: [
      carId ? counted('statistics.rentals', unit.rentals) : modelName(unit.car_model_id),
      ...unit.fleet_unit_days < mostDays ? [counted('statistics.cars.daysInFleet', unit.fleet_unit_days)] : [],
    ].join(' · '),
    onPress: wayOn(unit, by),
  })
  return (
    <>
      <Ranking
        title={t('statistics.cars.units')}
        rows={stats.units}
        measures={PLATE_MEASURES}
        lookOf={lookOf}
        first={carId ? 5 : 20}
      />
      <Text variant="caption" color="muted">{t('statistics.cars.ownDays')}</Text>
    </>
  )
}

export default PlatesPanel
