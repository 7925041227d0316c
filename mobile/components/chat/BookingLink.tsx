import { useNavigation } from '@react-navigation/native'
import { isWithdrawn } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import StateChip from '@/components/base/StateChip'
import Text from '@/components/base/Text'
import { layout, space } from '@/config/theme'
import { useBooking } from '@/hooks/useBooking'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const BookingLink = ({ id }: { id: string }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const booking = useBooking(id).data
  const open = t('chat.openBooking')
  const car = booking && carName(booking.car)
  const period = booking && format.span(booking.start_at, booking.end_at)
  return (
    <Card
      label={booking && [open, car, period, t(`states.${booking.state}`)].join(', ')}
      onPress={() => navigation.navigate('BookingDetail', { id })}
      style={styles.card}
    >
      <View style={layout.fill}>
        <Text variant="label" numberOfLines={1}>{car ?? open}</Text>
        {period ? <Text variant="caption" color="muted">{period}</Text> : null}
      </View>
      {booking && <StateChip state={isWithdrawn(booking) ? 'withdrawn' : booking.state} />}
      <Icon name="chevron-right" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: space.xs, minHeight: 58, paddingVertical: space.sm, paddingRight: space.xs },
})

export default BookingLink
