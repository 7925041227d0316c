import type { BookingState } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Banner from '@/components/base/Banner'
import QueryState from '@/components/base/QueryState'
import Text from '@/components/base/Text'
import BookingDialog from '@/components/bookings/BookingDialog'
import MoveList from '@/components/bookings/MoveList'
import Refusal from '@/components/bookings/Refusal'
import UnitChoices from '@/components/bookings/UnitChoices'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { WriteStatus } from '@/hooks/useWrite'
import { listSubstitutes, readBooking } from '@/services/bookings'
import { confirm } from '@/services/confirm'
import { type Placement, placementsOf, substitutePlacement } from '@/utils/placements'

interface UnitPickerDialogProps {
  bookingId: string
  /** The state in which the choice makes sense. */
  state: BookingState
  title: string
  /** The label of the main button. */
  action: string
  /** The write that `onChoose` starts, if it starts one. */
  write?: WriteStatus
  onChoose: (placement: Placement) => void
  onClose: () => void
}

/** Every car that a booking could have now: its own model's, then the other models'. A request gets upgrades only. */
const UnitPickerDialog = (
  { bookingId, state, title, action, write, onChoose, onClose }: UnitPickerDialogProps,
): ReactElement => {
  const t = useT()
  const format = useFormat()
  const query = useRead(readBooking(bookingId), { staleTime: 0 })
  const booking = query.data?.state === state ? query.data : undefined
  const substitutes = useRead(listSubstitutes(bookingId), { enabled: booking !== undefined })
  const [pickedKey, setPickedKey] = useState<string>()

  const allowed = substitutes.data?.items.filter(({ upgrade }) => upgrade || state !== 'requested') ?? []
  const placements = booking ? [...placementsOf(booking), ...allowed.map(substitutePlacement)] : []
  const chosen = placements.find(({ key }) => key === pickedKey) ?? placements.at(0)
  const total = format.money(booking?.total ?? 0)

  const choose = async (placement: Placement): Promise<void> => {
    const { substitute } = placement
    const agreed = !substitute || substitute.upgrade || await confirm({
      title: t('bookings.unit.agreedTitle', { name: booking?.renter.display_name ?? '' }),
      message: t('bookings.unit.agreedMessage', { car: carName(substitute), total }),
      action: t('bookings.unit.agreed'),
      cancel: t('bookings.unit.notYet'),
    })
    if (agreed) {
      onChoose(placement)
    }
  }

  const main = chosen && { label: action, writes: true, busy: write?.busy, onPress: () => void choose(chosen) }
  return (
    <BookingDialog title={title} onClose={onClose} action={main}>
      {write && booking && <Refusal write={write} carId={booking.car_model_id} />}
      <QueryState query={query}>
        {({ renter, plate, start_at, end_at }) => (
          <View>
            <Text variant="label">{renter.display_name}</Text>
            <Text color="muted">{format.span(start_at, end_at)}</Text>
            {plate && <Text color="muted">{t('bookings.unit.current', { plate })}</Text>}
          </View>
        )}
      </QueryState>
      {query.data && !booking && <Banner tone="warning" message={t('bookings.unit.fixed')} />}
      {booking && chosen && (
        <>
          <UnitChoices
            booking={booking}
            placements={placements}
            value={chosen}
            onPick={({ key }) => setPickedKey(key)}
          />
          <MoveList moves={chosen.moves} />
          {chosen.substitute && <Text color="muted">{t('bookings.unit.samePrice', { total })}</Text>}
        </>
      )}
      {booking && !chosen && (
        <QueryState query={substitutes}>{() => <Banner tone="warning" message={t('bookings.unit.none')} />}</QueryState>
      )}
    </BookingDialog>
  )
}

export default UnitPickerDialog
