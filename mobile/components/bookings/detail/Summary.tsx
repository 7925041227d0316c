import { netOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import CarPhoto from '@/components/base/CarPhoto'
import Icon from '@/components/base/Icon'
import StateChip from '@/components/base/StateChip'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import BookingFlags from '@/components/bookings/BookingFlags'
import Countdown from '@/components/bookings/detail/Countdown'
import { isDelivered } from '@/components/bookings/detail/Place'
import { colors, layout, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { netKindOf, type Standing } from '@/utils/bookingStanding'

interface SummaryProps {
  booking: ShownBooking
  standing: Standing
}

const Net = ({ booking, standing }: SummaryProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { isOwner } = useSession()
  const kind = netKindOf(standing)
  const ahead = standing.state === 'requested' || kind === 'expected'
  const label = (ahead && (isOwner ? 'owner' : 'staff')) || (kind === 'earned' ? 'returned' : 'lost')
  return (
    <View accessible style={styles.net}>
      <Text variant="caption" align="right">{t(`bookings.detail.net.${label}`)}</Text>
      <Text variant="figure" color={label === 'lost' ? 'muted' : 'success'} align="right">
        {format.money(netOf(booking))}
      </Text>
    </View>
  )
}

const Moment = ({ label, at, align }: { label: string, at: string, align?: 'right' }): ReactElement => {
  const format = useFormat()
  return (
    <View accessible style={layout.fill}>
      <Text color="muted" align={align}>{label} <Text variant="label">{format.time(at)}</Text></Text>
      <Text variant="title" align={align}>{format.day(format.dayOf(at))}</Text>
    </View>
  )
}

/** The deal: time left, money, car and dates. */
const Summary = (props: SummaryProps): ReactElement => {
  const t = useT()
  const { booking, standing } = props
  const delivered = isDelivered(booking)
  const { requested_car: requested } = booking
  const direct = booking.source === 'direct'
  return (
    <Card rows>
      {standing.state === 'requested'
        ? <Countdown until={booking.expires_at}><Net {...props} /></Countdown>
        : (
            <View style={styles.lead}>
              <View style={styles.flags}>
                <StateChip state={standing.label} />
                <BookingFlags booking={booking} standing={{ ...standing, change: null }} />
              </View>
              <Net {...props} />
            </View>
          )}
      <View style={styles.deal}>
        <View style={layout.row}>
          <CarPhoto url={booking.car.photo} width={56} height={40} />
          <Text variant="title" numberOfLines={2} style={layout.fill}>
            {carName(booking.car)} <Text color="muted">{booking.car.year}</Text>
          </Text>
          {standing.state === 'requested' && <StateChip state="requested" />}
        </View>
        <View style={layout.row}>
          <Moment label={t('bookings.detail.pickup')} at={booking.start_at} />
          <View style={styles.length}>
            <Text variant="caption" color="muted">{t('bookings.detail.days', { count: booking.price.days })}</Text>
            <Icon name="east" size={20} color={colors.brand} />
          </View>
          <Moment label={t('bookings.detail.return')} at={booking.end_at} align="right" />
        </View>
        {(direct || requested || booking.with_driver || delivered) && (
          <View style={layout.wrap}>
            {direct && <Tag icon="storefront" label={t('bookings.flags.direct')} />}
            {requested && (
              <Tag icon="swap-horiz" tone="info" label={t('bookings.flags.insteadOf', { car: carName(requested) })} />
            )}
            {booking.with_driver && <Tag icon="person" tone="info" label={t('bookings.flags.driver')} />}
            {delivered && <Tag icon="local-shipping" tone="info" label={t('bookings.flags.delivery')} />}
          </View>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  lead: { ...layout.wrap, paddingHorizontal: space.md, paddingVertical: space.sm },
  flags: { alignItems: 'flex-start', gap: space.xs },
  net: { marginLeft: 'auto' },
  deal: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  length: { alignItems: 'center' },
})

export default Summary
