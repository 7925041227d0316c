import type { Booking } from '@rental/contract'
import { useContext } from 'react'
import { AlreadyHandledContext } from '@/hooks/useAlreadyHandled'
import type { WriteOptions } from '@/hooks/useWrite'

interface BookingAction<Input> extends Pick<WriteOptions<Input, Booking>, 'send'> {
  onDone: (booking: Booking) => void
  /** Nothing is left to do: it is done, or someone else was first. */
  onSettled?: () => void
}

/** The options of a `useWrite` or `useSaveForm` that acts on a booking, which a colleague may have handled first. */
export const useBookingAction = <Input>(
  { send, onDone, onSettled }: BookingAction<Input>,
): WriteOptions<Input, Booking> => {
  const setAlreadyHandled = useContext(AlreadyHandledContext)
  return {
    send,
    onDone: (booking) => {
      setAlreadyHandled?.(false)
      onDone(booking)
      onSettled?.()
    },
    onFail: ({ code }) => {
      if (code !== 'already_handled') {
        return false
      }
      setAlreadyHandled?.(true)
      onSettled?.()
      return setAlreadyHandled !== null
    },
  }
}
