import { useQuery, useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useEffect, useMemo, useRef } from 'react'
import { SessionContext } from '@/context/SessionContext'
import { SocketProvider } from '@/context/SocketContext'
import { languageStore } from '@/lang/i18n'
import MemberScreens from '@/navigation/MemberScreens'
import Navigator, { Stack } from '@/navigation/Navigator'
import { setupLinks } from '@/navigation/routes'
import NewcomerScreen from '@/screens/NewcomerScreen'
import StartingScreen from '@/screens/StartingScreen'
import { readMe } from '@/services/account'
import { forgetOtherBusinesses, readBusiness } from '@/services/business'

/** Loads who the user is, then shows their business, or the ways to get one. */
const SignedIn = (): ReactElement => {
  const client = useQueryClient()
  const meQuery = useQuery(readMe())
  const me = meQuery.data
  const businessId = me?.business_id
  const businessQuery = useQuery(readBusiness(businessId))
  const business = businessQuery.data

  const language = me?.language
  useEffect(() => language && languageStore.set(language), [language])

  // Someone who has been removed keeps nothing of that business, even if they have joined another since.
  const shownId = useRef(businessId)
  useEffect(() => {
    if (businessId === null || (shownId.current && shownId.current !== businessId)) {
      forgetOtherBusinesses(client, businessId)
    }
    shownId.current = businessId
  }, [businessId, client])

  const session = useMemo(
    () => (me && business ? { me, business, isOwner: me.role === 'owner' } : null),
    [me, business],
  )

  if (session) {
    return (
      <SessionContext key={businessId} value={session}>
        <SocketProvider><MemberScreens /></SocketProvider>
      </SessionContext>
    )
  }
  if (me && !businessId) {
    return (
      <Navigator key="setup" links={setupLinks}>
        <Stack.Screen name="BusinessSetup">{() => <NewcomerScreen email={me.email} />}</Stack.Screen>
      </Navigator>
    )
  }
  return (
    <Navigator key="starting">
      <Stack.Screen name="Starting">{() => <StartingScreen query={me ? businessQuery : meQuery} />}</Stack.Screen>
    </Navigator>
  )
}

export default SignedIn
