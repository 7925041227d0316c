import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Warnings from '@/components/bookings/Warnings'
import { layout, sizes, space } from '@/config/theme'

interface UnitRowProps {
  plate: string
  note: string
  warnings: string[]
  action?: { label: string, onPress: () => void }
}

const UnitRow = ({ plate, note, warnings, action }: UnitRowProps): ReactElement => {
  return (
    <View style={styles.row}>
      <Icon name="vpn-key" />
      <View accessible style={layout.fill}>
        <Text variant="title" testID="unit-plate">{plate}</Text>
        <Text variant="caption" color="muted">{note}</Text>
        <Warnings lines={warnings} />
      </View>
      {action && <Button small writes variant="text" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    ...layout.row, minHeight: sizes.control, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs,
  },
})

export default UnitRow
