import type { Booking } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import Button from '@/components/base/Button'
import DatesDialog from '@/components/bookings/actions/DatesDialog'
import { useT } from '@/hooks/useT'

/** For wherever a rental is flagged as overdue. */
const ExtendButton = ({ booking }: { booking: Booking }): ReactElement => {
  const t = useT()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        small
        writes
        variant="secondary"
        icon="more-time"
        label={t('bookings.dates.extend')}
        onPress={() => setOpen(true)}
      />
      {open && <DatesDialog booking={booking} onClose={() => setOpen(false)} />}
    </>
  )
}

export default ExtendButton
