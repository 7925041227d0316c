import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Banner from '@/components/base/Banner'
import Dialog from '@/components/base/Dialog'
import QueryState from '@/components/base/QueryState'
import Text from '@/components/base/Text'
import UnitChoices, { type UnitOption } from '@/components/bookings/UnitChoices'
import SaveError from '@/components/form/SaveError'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useFormat } from '@/hooks/useFormat'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { changeBookingUnit, readBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'

interface ChangeUnitDialogProps {
  bookingId: string
  onClose: () => void
}

const ChangeUnitDialog = ({ bookingId, onClose }: ChangeUnitDialogProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const query = useRead(readBooking(bookingId), { staleTime: 0 })
  const [picked, setPicked] = useState<UnitOption>()
  const change = useWrite(useBookingAction<UnitOption>({
    send: (unit) => changeBookingUnit(bookingId, { unit_id: unit.id }),
    onDone: ({ plate }) => toast.success(t('bookings.unit.moved', { plate: plate ?? '' })),
    onSettled: onClose,
  }))

  const accepted = query.data?.state === 'accepted'
  const options = (accepted && query.data?.unit_options) || []
  const unit = options.find(({ id }) => id === picked?.id) ?? options.at(0)
  return (
    <Dialog title={t('bookings.unit.changeTitle')} onClose={onClose} action={unit && { label: t('bookings.unit.changeTitle'), writes: true, busy: change.busy, onPress: () => change.run(unit) }}>
      <SaveError write={change} />
      <QueryState query={query}>
        {({ renter, plate, start_at, end_at }) => (
          <>
            <View>
              <Text variant="label">{renter.display_name}</Text>
              <Text color="muted">{format.span(start_at, end_at)}</Text>
              {plate && <Text color="muted">{t('bookings.unit.current', { plate })}</Text>}
            </View>
            {unit
              ? <UnitChoices options={options} value={unit} onPick={setPicked} />
              : <Banner tone="warning" message={t(accepted ? 'bookings.unit.none' : 'bookings.unit.fixed')} />}
          </>
        )}
      </QueryState>
    </Dialog>
  )
}

export default ChangeUnitDialog
