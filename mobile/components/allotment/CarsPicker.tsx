import type { Car } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import ChoiceChips from '@/components/base/ChoiceChips'
import Dialog from '@/components/base/Dialog'
import Row from '@/components/base/Row'
import ShortList from '@/components/form/ShortList'
import { layout } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { carName } from '@/utils/cars'
import { carMatches } from '@/utils/carSearch'

const NAMED = 3

interface CarsPickerProps {
  fleet: Car[]
  chosen: Car[]
  onChange: (carIds: string[]) => void
}

/** Which cars an edit of the fleet is for. It always leaves at least one. */
const CarsPicker = ({ fleet, chosen, onChange }: CarsPickerProps): ReactElement => {
  const t = useT()
  const [draft, setDraft] = useState<string[]>()
  const isAll = chosen.length === fleet.length
  const more = chosen.length > NAMED ? ` ${t('allotment.more', { count: chosen.length - NAMED })}` : ''
  const names = chosen.slice(0, NAMED).map(carName).join(', ') + more

  const dialog = (ids: string[]): ReactElement => {
    const done = (): void => {
      onChange(ids)
      setDraft(undefined)
    }
    return (
      <Dialog
        title={t('allotment.edit.cars.title')}
        action={{ label: t('common.done'), disabled: ids.length === 0, onPress: done }}
        onClose={() => setDraft(undefined)}
      >
        <View style={layout.row}>
          <Button
            small
            variant="secondary"
            label={t('allotment.edit.cars.tickAll')}
            onPress={() => setDraft(fleet.map((car) => car.id))}
          />
          <Button small variant="secondary" label={t('allotment.edit.cars.tickNone')} onPress={() => setDraft([])} />
        </View>
        <ShortList items={fleet} matches={carMatches}>
          {(shown) => (
            <ChoiceChips
              label={t('allotment.edit.cars.title')}
              options={shown.map((car) => ({ value: car.id, label: `${carName(car)} ${car.year}` }))}
              value={ids}
              onPick={(id) => setDraft(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])}
            />
          )}
        </ShortList>
      </Dialog>
    )
  }

  return (
    <>
      <Card rows>
        <Row
          icon="directions-car"
          title={t(`allotment.edit.cars.${isAll ? 'all' : 'some'}`, { count: chosen.length, all: fleet.length })}
          subtitle={isAll ? undefined : names}
          onPress={() => setDraft(chosen.map((car) => car.id))}
        />
      </Card>
      {draft && dialog(draft)}
    </>
  )
}

export default CarsPicker
