import type { UseQueryResult } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import EmptyState from '@/components/base/EmptyState'
import { UpdatedAtContext } from '@/components/base/OfflineBar'
import { colors, space } from '@/config/theme'
import { useMessages } from '@/hooks/useMessages'
import { useOnline } from '@/hooks/useOnline'
import { useT } from '@/hooks/useT'

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error' | 'dataUpdatedAt' | 'isFetching'> & {
    data: Data | undefined
    refetch: () => unknown
  }
  children: (data: Data) => ReactNode
}

/**
 * Shows a query's data once there is any, cached or fresh; until then, why not. It also gives the offline bar its time.
 */
const QueryState = <Data extends object>({ query, children }: QueryStateProps<Data>): ReactElement => {
  const t = useT()
  const online = useOnline()
  const { failureText } = useMessages()
  const reportUpdatedAt = useContext(UpdatedAtContext)
  const { data, error, dataUpdatedAt, isFetching } = query
  useEffect(() => reportUpdatedAt(dataUpdatedAt), [dataUpdatedAt, reportUpdatedAt])

  const retry = { label: t('common.retry'), onPress: query.refetch, busy: isFetching }
  if (error?.code === 'not_found' || error?.code === 'not_allowed') {
    return <EmptyState icon="block" title={failureText(error)} />
  }
  if (data !== undefined) {
    return (
      <>
        {error && online && (
          <Banner
            tone="warning"
            message={t('common.refreshFailed')}
            action={<Button small variant="secondary" {...retry} />}
          />
        )}
        {children(data)}
      </>
    )
  }
  if (!online) {
    return <EmptyState icon="cloud-off" title={t('common.loadFailed')} message={t('common.notCached')} />
  }
  return error
    ? <EmptyState icon="error-outline" title={t('common.loadFailed')} message={failureText(error)} action={retry} />
    : <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} style={styles.spinner} />
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 2 * space.lg },
})

export default QueryState
