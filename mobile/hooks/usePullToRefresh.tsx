import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { colors } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'

/** The spinner shows only for the user's own pull, not for background refetches. */
export const usePullToRefresh = (onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined => {
  const online = useOnline()
  const [pulled, setPulled] = useState(false)
  const pull = async (): Promise<void> => {
    setPulled(true)
    await onRefresh?.()
    setPulled(false)
  }
  return onRefresh && (
    <RefreshControl refreshing={pulled && online} onRefresh={pull} colors={[colors.brand]} tintColor={colors.brand} />
  )
}
