import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, radius, sizes, space } from '@/config/theme'

export interface Readout {
  name: string
  /** The exact value. */
  text: string
  /** A second line, as a name and a value. */
  detail?: [name: string, text: string]
  /** Opens the bookings behind it. */
  onOpen?: () => void
}

/** The picked column of a chart, in words. */
const ChartReadout = ({ name, text, detail, onOpen }: Readout): ReactElement => {
  const lines = (
    <View style={layout.fill}>
      <View style={styles.line}>
        <Text style={styles.part}>{name}</Text>
        <Text variant="label">{text}</Text>
      </View>
      {detail && (
        <View style={styles.line}>
          {detail.map((part, index) => (
            <Text key={index} variant="caption" color="muted" style={styles.part}>{part}</Text>
          ))}
        </View>
      )}
    </View>
  )
  if (!onOpen) {
    return <View accessible testID="readout" style={styles.readout}>{lines}</View>
  }
  return (
    <Touchable testID="readout" onPress={onOpen} style={styles.readout}>
      {lines}
      <Icon name="chevron-right" size={20} color={colors.link} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  readout: {
    ...layout.row,
    gap: space.xs,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  part: { flexShrink: 1 },
})

export default ChartReadout
