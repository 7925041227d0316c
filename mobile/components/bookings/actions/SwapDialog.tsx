import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import ReadingField from '@/components/bookings/actions/ReadingField'
import MoveList from '@/components/bookings/MoveList'
import UnitPickerDialog from '@/components/bookings/UnitPickerDialog'
import { useBookingAction } from '@/hooks/useBookingAction'
import { comingBack, goingOut, useReadingQuestion } from '@/hooks/useReadingQuestion'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { swapUnit } from '@/services/bookings'
import { confirm } from '@/services/confirm'
import { toast } from '@/services/feedback'
import { readingField } from '@/utils/handoverFields'
import { lastLeg } from '@/utils/legs'
import { type Placement, unitChoiceOf } from '@/utils/placements'

const schema = z.object({ odometer_in: readingField, odometer_out: readingField })

interface ReadingsProps extends BookingDialogProps {
  placement: Placement
  onBack: () => void
}

const Readings = ({ booking, placement, onBack, onClose }: ReadingsProps): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const questionOn = useReadingQuestion()
  const handedIn = lastLeg(booking)
  const { unit } = placement

  const offerBlock = async (): Promise<void> => {
    const wanted = await confirm({
      title: t('bookings.swap.blockTitle', { plate: handedIn.plate }),
      message: t('bookings.swap.blockMessage'),
      action: t('bookings.swap.block'),
      cancel: t('bookings.swap.keep'),
    })
    if (wanted) {
      navigation.navigate('BlockUnit', {
        carId: booking.car_model_id,
        unitId: booking.car_unit_id ?? undefined,
        reason: 'repair',
      })
    }
  }

  const save = useSaveForm({
    schema,
    defaults: { odometer_in: '', odometer_out: '' },
    askFirst: ({ odometer_in, odometer_out }) =>
      questionOn(comingBack(odometer_in, handedIn), goingOut(unit.plate, odometer_out, unit.last_odometer)),
    ...useBookingAction<z.output<typeof schema>>({
      send: (readings) => swapUnit(booking.id, { ...readings, ...unitChoiceOf(placement), unit_id: unit.id }),
      onDone: () => {
        toast.success(t('bookings.swap.done', { plate: unit.plate }))
        void offerBlock()
      },
      onSettled: onClose,
    }),
  })

  return (
    <ActionDialog
      booking={booking}
      title={`${handedIn.plate} → ${unit.plate}`}
      confirm={t('bookings.swap.confirm')}
      closeLabel={t('common.back')}
      save={save}
      onClose={onBack}
    >
      <ReadingField
        autoFocus
        control={save.control}
        name="odometer_in"
        label={t('bookings.swap.odometer', { plate: handedIn.plate })}
        last={handedIn.odometer_out}
      />
      <ReadingField
        control={save.control}
        name="odometer_out"
        label={t('bookings.swap.odometer', { plate: unit.plate })}
        last={unit.last_odometer ?? null}
      />
      <MoveList moves={placement.moves} />
    </ActionDialog>
  )
}

/** Exchanges the car in mid-rental: first the new car, then both readings, then an offer to block the old one. */
const SwapDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  // The booking as it was then: once the swap is stored, the live one has the new car.
  const [chosen, setChosen] = useState<Pick<ReadingsProps, 'booking' | 'placement'>>()
  return chosen
    ? <Readings {...chosen} onBack={() => setChosen(undefined)} onClose={onClose} />
    : (
        <UnitPickerDialog
          bookingId={booking.id}
          state="picked_up"
          title={t('bookings.swap.title')}
          action={t('bookings.swap.next')}
          onChoose={(placement) => setChosen({ booking, placement })}
          onClose={onClose}
        />
      )
}

export default SwapDialog
