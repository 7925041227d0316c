import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Text from '@/components/base/Text'
import ActionPair from '@/components/bookings/actions/ActionPair'
import AnswerActions from '@/components/bookings/actions/AnswerActions'
import ChangeActions from '@/components/bookings/actions/ChangeActions'
import type { DetailProps } from '@/components/bookings/detail/BookingBody'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { pickupOpensAt } from '@/utils/bookingStanding'

/** The foot of Booking Detail: the one thing that an active booking waits for. */
const MainActions = ({ booking, standing, picked, onOpen }: DetailProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { state, change, trouble, pickupOpen } = standing
  if (state === 'requested') {
    return <AnswerActions booking={booking} picked={picked} />
  }
  if (change) {
    return <ChangeActions key={change.id} booking={booking} change={change} />
  }
  if (state === 'picked_up') {
    return <Button writes label={t('bookings.return.action')} onPress={() => onOpen('return')} />
  }
  const main = trouble === 'noShow'
    ? { label: t('bookings.record.action'), onPress: () => onOpen('record') }
    : { label: t('bookings.pickup.action'), disabled: !pickupOpen, onPress: () => onOpen('pickup') }
  return (
    <>
      {!pickupOpen && !trouble && (
        <Text color="muted" align="center">
          {t('bookings.pickup.opens', { time: format.dateTime(pickupOpensAt(booking)) })}
        </Text>
      )}
      <ActionPair decline={{ label: t('bookings.cancel.action'), onPress: () => onOpen('cancel') }} main={main} />
    </>
  )
}

export default MainActions
