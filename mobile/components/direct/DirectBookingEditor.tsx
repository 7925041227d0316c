import type { Car } from '@rental/contract'
import { currencySymbol } from '@rental/rules'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import CarSection from '@/components/direct/CarSection'
import CustomerSection from '@/components/direct/CustomerSection'
import RentalTimes from '@/components/direct/RentalTimes'
import FieldNote from '@/components/form/FieldNote'
import FormAmount from '@/components/form/FormAmount'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { sizes } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useDirectBookingForm } from '@/hooks/useDirectBookingForm'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { DirectBookingStart } from '@/navigation/routes'

const TWO_SUGGESTIONS = 2 * sizes.control

/** In the order of a phone call: when, which car at what price, and for whom. */
const DirectBookingEditor = ({ cars, start }: { cars: Car[], start: DirectBookingStart }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { isOwner, business } = useSession()
  const onlyCar = cars.length === 1 ? cars[0] : undefined
  const carId = (cars.find((car) => car.id === start.carId) ?? onlyCar)?.id
  const booking = useDirectBookingForm({ ...start, carId })
  const { control, listPrice, total, placement, room: { availability, plan } } = booking

  const saveLabel = (): string => {
    if (placement?.moves.length) {
      return t('direct.saveAndMove', { count: placement.moves.length })
    }
    return total === undefined ? t('common.save') : t('direct.saveFor', { total: format.money(total) })
  }
  // Save waits until the price and any moves are on show.
  const isWaiting = availability.isLoading || plan?.isLoading
  // The car's part of the form may have scrolled away, and has no input that could take the focus.
  const { errors, submitCount } = booking.form.formState
  const carError = submitCount > 0 ? (errors.car_model_id ?? errors.with_driver)?.message : undefined
  const footer = (
    <>
      <FieldNote error={carError} />
      <SaveError write={booking} />
      <Button writes label={saveLabel()} busy={booking.busy} disabled={isWaiting} onPress={booking.submit} />
    </>
  )
  const priceHint = listPrice === undefined
    ? t('direct.totalHint')
    : t('direct.listPrice', { price: format.money(listPrice) })

  return (
    <Screen title={t('direct.title')} subtitle={t('direct.subtitle')} footer={footer} roomUnderField={TWO_SUGGESTIONS}>
      <RentalTimes booking={booking} />
      <CarSection booking={booking} cars={cars} />
      <CustomerSection booking={booking} />
      <Section title={t(isOwner ? 'direct.priceAndNotes' : 'direct.notesTitle')}>
        {isOwner && (
          <FormAmount
            control={control}
            name="total"
            label={t('direct.total')}
            prefix={currencySymbol(business.currency)}
            helper={priceHint}
          />
        )}
        <FormText multiline control={control} name="notes" label={t('direct.notes')} helper={t('direct.notesHint')} />
      </Section>
    </Screen>
  )
}

export default DirectBookingEditor
