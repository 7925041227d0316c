import { QueryClientContext } from '@tanstack/react-query'
import { createContext, type ReactElement, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, space, tones } from '@/config/theme'
import { SessionContext } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'
import { languageStore } from '@/lang/i18n'
import { clockOffset } from '@/services/clock'
import { createFormat } from '@/utils/format'

/** Tells the screen when its content was fetched, by the phone's clock; 0 for never. */
export const UpdatedAtContext = createContext<(updatedAt: number) => void>(() => undefined)

/** A screen with no list of its own is as old as the session's data. */
const OfflineBar = ({ updatedAt }: { updatedAt?: number }): ReactElement => {
  const t = useT()
  const business = useContext(SessionContext)?.business
  const client = useContext(QueryClientContext)
  const at = updatedAt ?? client?.getQueryCache().find({ queryKey: ['me'], exact: false })?.state.dataUpdatedAt
  const time = business && at ? createFormat(business, languageStore.get()).recent(at + clockOffset.get()) : undefined
  return (
    <View aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off" size={16} color={colors.white} />
      <Text variant="caption" weight="semibold" color="white">
        {time ? t('common.offlineSince', { time }) : t('common.offline')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...layout.row, justifyContent: 'center', padding: space.xs + 2, backgroundColor: tones.neutral.text },
})

export default OfflineBar
