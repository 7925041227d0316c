import type { Car } from '@rental/contract'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import QueryState from '@/components/base/QueryState'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import CarPicker from '@/components/direct/CarPicker'
import ChosenCar from '@/components/direct/ChosenCar'
import type { DirectBookingForm } from '@/hooks/useDirectBookingForm'
import { useT } from '@/hooks/useT'

const CarSection = ({ booking, cars }: { booking: DirectBookingForm, cars: Car[] }): ReactElement => {
  const t = useT()
  const { form, typed, room: { availability } } = booking
  const chosen = cars.find((car) => car.id === typed.car_model_id)

  const choose = (carId: string): void => {
    if (carId !== typed.car_model_id) {
      form.setValue('car_model_id', carId)
      form.setValue('with_driver', false)
      form.clearErrors('car_model_id')
      booking.setUnitId(null)
      booking.reset()
    }
  }

  const timesAreWrong = !availability.isEnabled || availability.error?.code === 'invalid'
  const change = <Button small variant="text" label={t('direct.car.change')} onPress={() => choose('')} />

  return (
    <Section title={t('direct.car.title')} right={chosen && cars.length > 1 && change}>
      {timesAreWrong
        ? <Text color="muted">{t('direct.car.noTimes')}</Text>
        : (
            <QueryState query={availability}>
              {({ items }) => (
                <>
                  <CarPicker cars={cars} offers={items} value={typed.car_model_id} onPick={choose} />
                  {chosen && <ChosenCar booking={booking} car={chosen} />}
                </>
              )}
            </QueryState>
          )}
    </Section>
  )
}

export default CarSection
