import type { AvailableCar, Car } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CarPhoto from '@/components/base/CarPhoto'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

interface CarOptionProps {
  car: Car
  name: string
  /** Absent where the model has no room. */
  offer?: AvailableCar
  checked: boolean
  onPick: () => void
}

const CarOption = ({ car, name, offer, checked, onPick }: CarOptionProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const room = offer?.needs_moves
    ? t('direct.car.needsMoves')
    : t(offer ? 'direct.car.free' : 'direct.car.notFree', { count: offer?.unit_options.length ?? 0 })
  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPick} style={[styles.option, checked && styles.checked]}>
      <CarPhoto url={car.photos[0]} width={60} height={45} />
      <View style={layout.fill}>
        <Text variant="title" numberOfLines={2}>{name}</Text>
        <Text variant="caption" color={offer ? (offer.needs_moves ? 'link' : 'success') : 'muted'}>{room}</Text>
      </View>
      {offer && <Text variant="label">{format.money(offer.total)}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: { ...layout.row, padding: space.sm },
  checked: { backgroundColor: colors.tint },
})

export default CarOption
