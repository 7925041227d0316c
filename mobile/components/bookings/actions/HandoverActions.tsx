import { type ReactElement, useState } from 'react'
import Button from '@/components/base/Button'
import Text from '@/components/base/Text'
import ActionPair from '@/components/bookings/actions/ActionPair'
import CancelDialog from '@/components/bookings/actions/CancelDialog'
import PickupDialog from '@/components/bookings/actions/PickupDialog'
import ReturnDialog from '@/components/bookings/actions/ReturnDialog'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import type { ShownBooking } from '@/hooks/useBooking'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { pickupOpensAt, type Standing } from '@/utils/bookingStanding'

export const PickupActions = ({ booking, standing: { pickupOpen, trouble } }: { booking: ShownBooking, standing: Standing }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const [dialog, setDialog] = useState<'pickup' | 'cancel' | 'unit'>()
  const close = (): void => setDialog(undefined)
  const cancel = { label: t('bookings.cancel.action'), onPress: () => setDialog('cancel') }
  return (
    <>
      {!pickupOpen && !trouble && <Text color="muted" align="center">{t('bookings.pickup.opens', { time: format.dateTime(pickupOpensAt(booking)) })}</Text>}
      {trouble === 'noShow'
        ? <Button writes variant="dangerOutline" {...cancel} />
        : <ActionPair decline={cancel} main={{ label: t('bookings.pickup.action'), disabled: !pickupOpen, onPress: () => setDialog('pickup') }} />}
      {dialog === 'pickup' && <PickupDialog booking={booking} onClose={close} onOtherUnit={() => setDialog('unit')} />}
      {dialog === 'cancel' && <CancelDialog booking={booking} onClose={close} />}
      {dialog === 'unit' && <ChangeUnitDialog bookingId={booking.id} onClose={close} />}
    </>
  )
}

export const ReturnActions = ({ booking }: { booking: ShownBooking }): ReactElement => {
  const t = useT()
  const [returning, setReturning] = useState(false)
  return (
    <>
      <Button writes label={t('bookings.return.action')} onPress={() => setReturning(true)} />
      {returning && <ReturnDialog booking={booking} onClose={() => setReturning(false)} />}
    </>
  )
}
