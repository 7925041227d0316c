import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, sizes, space } from '@/config/theme'
import { useT } from '@/hooks/useT'

interface UnitRowProps {
  plate: string
  note: string
  onChange?: () => void
}

const UnitRow = ({ plate, note, onChange }: UnitRowProps): ReactElement => {
  const t = useT()
  return (
    <View style={styles.row}>
      <Icon name="vpn-key" />
      <View accessible style={layout.fill}>
        <Text variant="title" testID="unit-plate">{plate}</Text>
        <Text variant="caption" color="muted">{note}</Text>
      </View>
      {onChange && <Button small writes variant="text" label={t('bookings.unit.change')} onPress={onChange} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.control, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs },
})

export default UnitRow
