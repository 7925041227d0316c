import type { BookingDetail } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, sizes, space } from '@/config/theme'
import { useT } from '@/hooks/useT'

export type UnitOption = NonNullable<BookingDetail['unit_options']>[number]

interface UnitChoicesProps {
  /** Best first. */
  options: UnitOption[]
  value: UnitOption
  onPick: (unit: UnitOption) => void
}

const UnitChoices = ({ options, value, onPick }: UnitChoicesProps): ReactElement => {
  const t = useT()
  return (
    <View role="radiogroup" aria-label={t('bookings.unit.chooseTitle')}>
      <Card rows>
        {options.map((unit, index) => {
          const checked = unit.id === value.id
          return (
            <Touchable key={unit.id} role="radio" aria-checked={checked} onPress={() => onPick(unit)} style={[styles.choice, checked && styles.checked]}>
              <Icon name={checked ? 'radio-button-checked' : 'radio-button-unchecked'} color={checked ? colors.primary : colors.muted} />
              <Text variant="title" style={layout.fill}>{unit.plate}</Text>
              {index === 0 && options.length > 1 && <Tag tone="success" label={t('bookings.unit.best')} />}
            </Touchable>
          )
        })}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { ...layout.row, minHeight: sizes.touch + space.xs, paddingHorizontal: space.sm },
  checked: { backgroundColor: colors.tint },
})

export default UnitChoices
