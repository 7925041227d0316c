import { useNavigation, useRoute } from '@react-navigation/native'
import { type Car, dayField } from '@rental/contract'
import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import DaysEditor from '@/components/allotment/DaysEditor'
import WithCarAndDay from '@/components/allotment/WithCarAndDay'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

type Props = ScreenProps<'EditDays'>

const CarDaysEditor = ({ car, day }: { car: Car, day: Day }): ReactElement => {
  const navigation = useNavigation<Props['navigation']>()
  const { params } = useRoute<Props['route']>()
  const today = useToday()
  const datesAhead = [...new Set(params.dates)]
    .filter((date) => dayField.safeParse(date).success && date >= today)
    .sort()
  return (
    <DaysEditor
      target={car}
      day={day}
      dates={datesAhead.length > 0 ? datesAhead : undefined}
      view={params.view}
      showSaved={(date, view) => navigation.popTo('Allotment', { carId: car.id, date, view })}
    />
  )
}

const EditDaysScreen = ({ route: { params: { carId, date } } }: Props): ReactElement =>
  <WithCarAndDay title={useT()('allotment.edit.title')} carId={carId} date={date} editor={CarDaysEditor} />

export default EditDaysScreen
