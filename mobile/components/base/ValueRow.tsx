import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'

interface ValueRowProps {
  label: string
  value: string
  /** For a total. */
  strong?: boolean
}

const ValueRow = ({ label, value, strong }: ValueRowProps): ReactElement => (
  <View accessible style={styles.row}>
    <Text variant={strong ? 'title' : 'body'} color={strong ? 'text' : 'muted'} style={styles.label}>{label}</Text>
    <Text variant={strong ? 'title' : 'label'} align="right" style={styles.value}>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flexShrink: 1 },
  // The label wraps first, so that an amount stays on one line.
  value: { maxWidth: '70%' },
})

export default ValueRow
