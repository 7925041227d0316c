import { QueryClientProvider } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { type ReactElement, useEffect, useMemo } from 'react'
import Navigator, { Stack } from '@/navigation/Navigator'
import { signInLinks } from '@/navigation/routes'
import SignedIn from '@/navigation/SignedIn'
import SignInScreen from '@/screens/SignInScreen'
import { watchConnection } from '@/services/connection'
import { openCache, signedOutClient } from '@/services/data/cache'

const Root = ({ token }: { token: string | null }): ReactElement => {
  useEffect(watchConnection, [])
  const cache = useMemo(() => (token ? openCache(token) : null), [token])
  useEffect(() => () => cache?.client.clear(), [cache])

  return cache
    ? <PersistQueryClientProvider key={token} {...cache}><SignedIn /></PersistQueryClientProvider>
    : (
        <QueryClientProvider client={signedOutClient}>
          <Navigator links={signInLinks}><Stack.Screen name="SignIn" component={SignInScreen} /></Navigator>
        </QueryClientProvider>
      )
}

export default Root
