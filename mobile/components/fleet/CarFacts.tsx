import type { Car } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import { colors, layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

export const CarTags = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  return (
    <View style={layout.wrap}>
      {!car.active && <Tag tone="neutral" icon="visibility-off" label={t('fleet.hidden')} />}
      <Tag label={String(car.year)} />
      <Tag icon="settings" label={t(`fleet.transmissions.${car.transmission}`)} />
      <Tag icon="person" label={t('fleet.seatCount', { count: car.seats })} />
      <Tag icon={car.fuel === 'electric' ? 'bolt' : 'local-gas-station'} label={t(`fleet.fuels.${car.fuel}`)} />
    </View>
  )
}

/** What is free today, and the price on the right. */
export const CarOffer = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const anyFree = car.free_today > 0
  const color = anyFree ? 'success' : 'muted'
  return (
    <View style={layout.row}>
      <View style={styles.stock}>
        <Icon name={anyFree ? 'check-circle' : 'do-not-disturb-on'} size={18} color={colors[color]} />
        <Text variant="label" color={color} style={layout.fill}>
          {anyFree ? t('fleet.availableToday', { count: car.free_today }) : t('fleet.noneToday')}
        </Text>
      </View>
      <View>
        <Text variant="heading" weight="bold" align="right">{format.money(car.daily_price)}</Text>
        <Text variant="caption" color="muted" align="right">{t('fleet.perDay')}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stock: { ...layout.row, flex: 1, gap: space.xs },
})
