import { createContext, useState } from 'react'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'

/** Told whether the latest action found the booking already handled. Without a listener, that is a toast. */
export const AlreadyHandledContext = createContext<((handled: boolean) => void) | null>(null)

/**
 * Whether someone else got to the open booking first. An action reports that through the setter; it is also so
 * when a colleague moves the booking on while it is on screen, which takes its buttons and dialogs away.
 * Give it only answers read since the screen opened: a change since a cached copy is just news.
 */
export const useAlreadyHandled = (booking?: ShownBooking): [boolean, (handled: boolean) => void] => {
  const { me } = useSession()
  const [handled, setHandled] = useState(false)
  const latest = booking?.events?.filter(({ kind }) => kind !== 'unit_changed').at(-1)
  const [seen, setSeen] = useState(latest?.kind)
  if (latest && latest.kind !== seen) {
    setSeen(latest.kind)
    if (seen && latest.by === 'business' && latest.user_id !== me.id) {
      setHandled(true)
    }
  }
  return [handled, setHandled]
}
