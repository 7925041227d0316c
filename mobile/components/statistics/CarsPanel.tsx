import { useNavigation } from '@react-navigation/native'
import type { CarFigures } from '@rental/contract'
import type { ReactElement } from 'react'
import CarPhoto from '@/components/base/CarPhoto'
import Ranking, { type RowLook } from '@/components/statistics/Ranking'
import TopicRow from '@/components/statistics/TopicRow'
import { carName } from '@/hooks/useCars'
import { useReport } from '@/hooks/useReport'
import { CAR_MEASURES } from '@/utils/rankings'

const CarsPanel = (): ReactElement => {
  const { t, stats, params, isDeleted } = useReport()
  const navigation = useNavigation()
  const lookOf = (car: CarFigures): RowLook => ({
    key: car.car_model_id,
    title: carName(car),
    about: isDeleted(car.car_model_id) ? t('statistics.cars.deleted') : String(car.year),
    left: <CarPhoto url={car.photo} width={40} height={40} />,
    onPress: () => navigation.navigate('CarStatistics', { carId: car.car_model_id, ...params }),
  })
  return (
    <Ranking
      title={t('statistics.cars.title')}
      rows={stats.top_cars}
      measures={CAR_MEASURES}
      lookOf={lookOf}
      first={5}
      footer={<TopicRow topic="plates" />}
    />
  )
}

export default CarsPanel
