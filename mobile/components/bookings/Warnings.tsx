import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { tones } from '@/config/theme'

/** Short lines of caution about a unit or a booking. Give the plate where it does not stand above them. */
const Warnings = ({ lines, plate }: { lines: string[], plate?: string }): ReactElement => (
  <>
    {lines.map((line) => (
      <View key={line} style={styles.line}>
        <Icon name="warning-amber" size={16} color={tones.warning.text} />
        <Text variant="caption" weight="semibold" style={styles.text}>{plate ? `${plate}: ${line}` : line}</Text>
      </View>
    ))}
  </>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  text: { flex: 1, color: tones.warning.text },
})

export default Warnings
