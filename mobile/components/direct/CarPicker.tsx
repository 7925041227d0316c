import type { AvailableCar, Car } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import CarOption from '@/components/direct/CarOption'
import ShortList from '@/components/form/ShortList'
import { useT } from '@/hooks/useT'
import { distinctCarName } from '@/utils/cars'
import { carMatches } from '@/utils/carSearch'

interface CarPickerProps {
  cars: Car[]
  offers: AvailableCar[]
  /** Empty until one is chosen. */
  value: string
  onPick: (carId: string) => void
}

/** The models with room, and on request the rest. Once one is chosen it stands alone, so that the form stays short. */
const CarPicker = ({ cars, offers, value, onPick }: CarPickerProps): ReactElement => {
  const t = useT()
  const [showsFull, setShowsFull] = useState(false)
  const offersByCar = new Map(offers.map((offer) => [offer.car_model_id, offer]))
  const offerOf = (car: Car): AvailableCar | undefined => offersByCar.get(car.id)
  const chosen = cars.find((car) => car.id === value)
  const free = cars.filter((car) => offerOf(car))
  const full = cars.filter((car) => !offerOf(car))
  const hidesFull = !showsFull && free.length > 0 && full.length > 0
  const listed = chosen ? [chosen] : [...free, ...hidesFull ? [] : full]

  return (
    <>
      {!chosen && free.length === 0 && <Banner tone="warning" message={t('direct.car.noneFree')} />}
      <ShortList items={listed} matches={carMatches}>
        {(shown) => (
          <View role="radiogroup" aria-label={t('direct.car.title')}>
            <Card rows>
              {shown.map((car) => (
                <CarOption
                  key={car.id}
                  car={car}
                  name={distinctCarName(car, cars)}
                  offer={offerOf(car)}
                  checked={car === chosen}
                  onPick={() => onPick(car.id)}
                />
              ))}
            </Card>
          </View>
        )}
      </ShortList>
      {!chosen && hidesFull && (
        <Button
          small
          variant="text"
          label={t('direct.car.showFull', { count: full.length })}
          onPress={() => setShowsFull(true)}
        />
      )}
    </>
  )
}

export default CarPicker
