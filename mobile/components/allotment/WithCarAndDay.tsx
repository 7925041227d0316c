import type { Car } from '@rental/contract'
import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { useCar } from '@/hooks/useCars'
import { useDayAhead } from '@/hooks/useDayWindow'

interface WithCarAndDayProps {
  title: string
  carId: string
  date?: Day
  editor: (props: { car: Car, day: Day }) => ReactElement
}

/** Holds an editor back until its car is known, since its form starts from the car's units. */
const WithCarAndDay = ({ title, carId, date, editor: Editor }: WithCarAndDayProps): ReactElement => {
  const query = useCar(carId)
  const day = useDayAhead(date)
  return query.data && query.error?.code !== 'not_found'
    ? <Editor car={query.data} day={day} />
    : <Screen title={title}><QueryState query={query}>{() => null}</QueryState></Screen>
}

export default WithCarAndDay
