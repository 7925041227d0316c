import { useState } from 'react'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'

/**
 * Whether someone else got to the open booking first. An action reports that through the setter; it is also so
 * when a colleague moves the booking on while it is on screen, which takes its buttons and dialogs away.
 * Give it only answers read since the screen opened: a change since a cached copy is just news.
 */
export const useBeaten = (booking?: ShownBooking): [boolean, (beaten: boolean) => void] => {
  const { me } = useSession()
  const [beaten, setBeaten] = useState(false)
  const latest = booking?.events?.filter(({ kind }) => kind !== 'unit_changed').at(-1)
  const [seen, setSeen] = useState(latest?.kind)
  if (latest && latest.kind !== seen) {
    setSeen(latest.kind)
    if (seen && latest.by === 'business' && latest.user_id !== me.id) {
      setBeaten(true)
    }
  }
  return [beaten, setBeaten]
}
