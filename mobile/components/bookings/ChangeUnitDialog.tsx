import type { ReactElement } from 'react'
import UnitPickerDialog from '@/components/bookings/UnitPickerDialog'
import { useUnitChange } from '@/hooks/useUnitChange'
import { useT } from '@/hooks/useT'

const ChangeUnitDialog = ({ bookingId, onClose }: { bookingId: string, onClose: () => void }): ReactElement => {
  const t = useT()
  const change = useUnitChange(bookingId, onClose)
  return (
    <UnitPickerDialog
      bookingId={bookingId}
      state="accepted"
      title={t('bookings.unit.changeTitle')}
      action={t('bookings.unit.changeTitle')}
      write={change}
      onChoose={change.run}
      onClose={onClose}
    />
  )
}

export default ChangeUnitDialog
