import { useNavigation } from '@react-navigation/native'
import type { Stats } from '@rental/contract'
import { IDLE_DAYS } from '@rental/rules'
import type { ReactElement } from 'react'
import CardTitle from '@/components/statistics/CardTitle'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { useReport } from '@/hooks/useReport'

const IdleCard = (): ReactElement => {
  const { t, format, counted, stats, modelName, isDeleted } = useReport()
  const navigation = useNavigation()
  const rowOf = (unit: Stats['idle_units'][number]): ReactElement => {
    const { car_model_id: carId, car_unit_id: unitId } = unit
    return (
      <RankRow
        key={unitId}
        title={unit.plate}
        value={counted('statistics.days', unit.days)}
        detail={`${modelName(carId)} · ${format.dayRange(unit)}`}
        hint={t('statistics.idle.opensTimeline')}
        onPress={isDeleted(carId) ? undefined : () => navigation.navigate('UnitTimeline', { carId, unitId })}
      />
    )
  }
  const about = counted(stats.idle_units.length > 0 ? 'statistics.idle.about' : 'statistics.idle.none', IDLE_DAYS)
  const top = <CardTitle inset title={t('statistics.idle.title')} about={about} />
  return <RankCard top={top} items={stats.idle_units} first={5} renderItem={rowOf} />
}

export default IdleCard
