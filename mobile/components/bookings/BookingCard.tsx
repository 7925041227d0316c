import { useNavigation } from '@react-navigation/native'
import type { Booking } from '@rental/contract'
import { netOf } from '@rental/rules'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Avatar from '@/components/base/Avatar'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import StateChip from '@/components/base/StateChip'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import BookingFlags from '@/components/bookings/BookingFlags'
import { colors, layout, space } from '@/config/theme'
import { useStanding } from '@/hooks/useBooking'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { usePriceDifference } from '@/hooks/usePriceDifference'
import { useT } from '@/hooks/useT'
import { netKindOf } from '@/utils/bookingStanding'

interface BookingCardProps {
  booking: Booking
  /** Leads with what the business keeps, for lists that add up to a figure in Statistics. */
  showNet?: boolean
  /** Called just before the booking opens, as for closing a dialog around the card. */
  onOpen?: () => void
  /** Why it stands in this list, as a tag. */
  tag?: string
  /** Under the card's own content: an action. */
  children?: ReactNode
}

const BookingCard = ({ booking, showNet, onOpen, tag, children }: BookingCardProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const standing = useStanding(booking)
  const signed = usePriceDifference()
  const { change } = standing
  const netKind = showNet && netKindOf(standing)
  const troubled = standing.trouble !== null || standing.atRisk
  const open = (): void => {
    onOpen?.()
    navigation.navigate('BookingDetail', { id: booking.id })
  }
  return (
    <Card rows testID={`booking-${booking.id}`} style={troubled && styles.troubled}>
      <Touchable onPress={open} style={styles.body}>
        <View style={layout.row}>
          <Avatar name={booking.renter.display_name} url={booking.renter.photo_url} size={40} />
          <View style={layout.fill}>
            <View style={layout.row}>
              <Text variant="title" numberOfLines={1} style={layout.fill}>{booking.renter.display_name}</Text>
              <StateChip state={standing.label} />
            </View>
            <View style={styles.line}>
              <Text color="muted" numberOfLines={1} style={styles.shrinking}>{carName(booking.car)}</Text>
              {booking.plate && (
                <Text variant="label" color="muted" numberOfLines={1} style={styles.plate}>
                  {`· ${booking.plate}`}
                </Text>
              )}
            </View>
          </View>
        </View>
        <View style={styles.facts}>
          <View style={[styles.line, styles.ownRow]}>
            <Icon name="event" size={16} />
            <Text style={layout.fill}>{format.span(booking.start_at, booking.end_at)}</Text>
            <Text variant="caption" color="muted">{booking.reference}</Text>
          </View>
          {change && (
            <View style={[styles.line, styles.ownRow]}>
              <Icon name="edit-calendar" size={16} color={colors.link} />
              <Text variant="label" color="link" style={layout.fill}>
                {t('bookings.change.asked', { dates: format.span(change.start_at, change.end_at) })}
              </Text>
            </View>
          )}
          <BookingFlags booking={booking} standing={standing} />
          {tag && <Tag tone="info" label={tag} />}
          {booking.source === 'direct' && <Tag icon="storefront" label={t('bookings.flags.direct')} />}
          <View style={styles.money}>
            {netKind && <Text variant="caption" color="muted">{t(`bookings.net.${netKind}`)}</Text>}
            <Text variant="title">{format.money(netKind ? netOf(booking) : booking.total)}</Text>
            {change && change.total !== booking.total && (
              <Text variant="label" color="link">{signed(change.total - booking.total)}</Text>
            )}
            {netKind && (
              <Text variant="caption" color="muted">
                {t('bookings.sums.ofTotal', { total: format.money(booking.total) })}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  troubled: { borderColor: colors.error },
  body: { gap: 8, paddingHorizontal: space.md, paddingVertical: space.sm },
  facts: { ...layout.wrap, rowGap: 8 },
  line: { ...layout.row, gap: space.xs, maxWidth: '100%' },
  ownRow: { width: '100%' },
  plate: { flexShrink: 0, maxWidth: '70%' },
  shrinking: { flexShrink: 1 },
  money: {
    ...layout.wrap, alignItems: 'baseline', justifyContent: 'flex-end', rowGap: 0, flexShrink: 1, marginLeft: 'auto',
  },
})

export default memo(BookingCard)
