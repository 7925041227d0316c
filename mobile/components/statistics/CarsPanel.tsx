import { useNavigation } from '@react-navigation/native'
import type { CarFigures } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import CarPhoto from '@/components/base/CarPhoto'
import ChoiceChips from '@/components/base/ChoiceChips'
import Section from '@/components/base/Section'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { carName } from '@/hooks/useCars'
import { useReport } from '@/hooks/useReport'

const RANKINGS = ['earnings', 'utilisation', 'rentals'] as const
type Ranking = (typeof RANKINGS)[number]

const CarsPanel = (): ReactElement => {
  const { t, format, counted, stats, isDeleted } = useReport()
  const navigation = useNavigation()
  const [by, setBy] = useState<Ranking>('earnings')
  const ranked = [...stats.top_cars].sort((a, b) => (b[by] ?? -1) - (a[by] ?? -1))
  const most = by === 'utilisation' ? 1 : ranked[0]?.[by] || 1

  const rowOf = (car: CarFigures): ReactElement => {
    const texts = {
      earnings: format.money(car.earnings),
      utilisation: car.utilisation === null ? t('statistics.usage.closed') : t('statistics.cars.booked', { percent: format.percent(car.utilisation) }),
      rentals: counted('statistics.rentals', car.rentals),
    }
    const details = [isDeleted(car.car_model_id) ? t('statistics.cars.deleted') : car.year, ...RANKINGS.flatMap((other) => (other === by ? [] : texts[other]))]
    return (
      <RankRow
        key={car.car_model_id}
        left={<CarPhoto url={car.photo} width={40} height={40} />}
        title={carName(car)}
        value={by === 'utilisation' ? format.percent(car.utilisation) : texts[by]}
        share={(car[by] ?? 0) / most}
        detail={details.join(' · ')}
        onPress={() => navigation.navigate('CarStatistics', { carId: car.car_model_id, from: stats.from, to: stats.to })}
      />
    )
  }

  return (
    <Section title={t('statistics.cars.title')}>
      {ranked.length > 1 && (
        <ChoiceChips label={t('statistics.cars.title')} options={RANKINGS.map((value) => ({ value, label: t(`statistics.cars.${value}`) }))} value={by} onPick={setBy} />
      )}
      <RankCard items={ranked} first={5} renderItem={rowOf} />
    </Section>
  )
}

export default CarsPanel
