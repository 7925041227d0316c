import { type ReactElement, useState } from 'react'
import CarsPicker from '@/components/allotment/CarsPicker'
import DaysEditor from '@/components/allotment/DaysEditor'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { useCars } from '@/hooks/useCars'
import { useDayAhead } from '@/hooks/useDayWindow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const EditFleetScreen = ({ navigation, route: { params } }: ScreenProps<'EditFleet'>): ReactElement => {
  const t = useT()
  const day = useDayAhead(params?.date)
  const fleet = useCars()
  const [chosenIds, setChosenIds] = useState<string[]>()
  if (!fleet.data) {
    return <Screen title={t('allotment.edit.fleetTitle')}><QueryState query={fleet}>{() => null}</QueryState></Screen>
  }
  const chosen = fleet.data.filter((car) => chosenIds?.includes(car.id) ?? true)
  return (
    <DaysEditor
      target={chosen}
      day={day}
      view={params?.view}
      showSaved={(date, view) => navigation.popTo('FleetOverview', { date, view })}
    >
      {fleet.data.length > 1 && <CarsPicker fleet={fleet.data} chosen={chosen} onChange={setChosenIds} />}
    </DaysEditor>
  )
}

export default EditFleetScreen
