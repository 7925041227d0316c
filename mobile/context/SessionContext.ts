import type { Business, Me } from '@rental/contract'
import { createContext, useContext } from 'react'

export interface SessionState {
  me: Me
  business: Business
  isOwner: boolean
}

/** Null until the user is signed in and has a business. */
export const SessionContext = createContext<SessionState | null>(null)

export const useSession = (): SessionState => {
  const session = useContext(SessionContext)
  if (!session) {
    throw new Error('useSession needs a signed-in member of a business')
  }
  return session
}
