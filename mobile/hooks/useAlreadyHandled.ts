import type { BookingEvent } from '@rental/contract'
import { createContext, useState } from 'react'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'

/** Told whether the latest action found the booking already handled. Without a listener, that is a toast. */
export const AlreadyHandledContext = createContext<((handled: boolean) => void) | null>(null)

/** Whether it does what the screen's main action was waiting to do. */
const settles = ({ kind }: BookingEvent, before?: BookingEvent): boolean => (kind === 'dates_changed'
  ? before?.kind === 'change_asked'
  : !['unit_changed', 'swapped', 'corrected'].includes(kind))

/**
 * Whether someone else got to the open booking first. An action reports that through the setter; it is also so
 * when a colleague moves the booking on while it is on screen, which takes its buttons and dialogs away.
 * Give it only answers read since the screen opened: a change since a cached copy is just news.
 */
export const useAlreadyHandled = (booking?: ShownBooking): [boolean, (handled: boolean) => void] => {
  const { me } = useSession()
  const [handled, setHandled] = useState(false)
  const events = booking?.events
  const [seen, setSeen] = useState(events?.length)
  if (events && events.length !== seen) {
    setSeen(events.length)
    const latest = events.at(-1)
    if (latest?.kind === 'change_asked') {
      setHandled(false)
    } else if (seen && latest?.by === 'business' && latest.user_id !== me.id && settles(latest, events.at(-2))) {
      setHandled(true)
    }
  }
  return [handled, setHandled]
}
