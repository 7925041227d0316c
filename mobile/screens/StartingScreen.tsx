import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'
import { signOut } from '@/services/account'

/** Shown until the user and their business are known, from the cache or the server. */
const StartingScreen = ({ query }: { query: UseQueryResult<object> }): ReactElement => {
  const t = useT()
  return (
    <Screen title={t('common.appName')}>
      <QueryState query={query}>{() => null}</QueryState>
      {(query.isError || query.isPaused) && (
        <Button small variant="text" label={t('business.signOut')} onPress={signOut} />
      )}
    </Screen>
  )
}

export default StartingScreen
