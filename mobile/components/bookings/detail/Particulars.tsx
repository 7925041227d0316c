import type { Booking } from '@rental/contract'
import { netOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import PinMap from '@/components/base/PinMap'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

export const Handover = ({ booking: { odometer_out: out, odometer_in: back, notes } }: { booking: Booking }): ReactElement | null => {
  const t = useT()
  const format = useFormat()
  const km = (distance: number): string => t('bookings.detail.km', { distance: format.number(distance) })
  return out === null
    ? null
    : (
        <Section title={t('bookings.detail.handover')}>
          <Card>
            <ValueRow label={t('bookings.detail.odometerOut')} value={km(out)} />
            {back !== null && <ValueRow label={t('bookings.detail.odometerIn')} value={km(back)} />}
            {back !== null && <ValueRow strong label={t('bookings.detail.driven')} value={km(back - out)} />}
            {notes ? <Text selectable>{notes}</Text> : null}
          </Card>
        </Section>
      )
}

export const Price = ({ booking }: { booking: Booking }): ReactElement => {
  const t = useT()
  const { money } = useFormat()
  const { days, daily_price, driver_price } = booking.price
  const line = (key: 'carLine' | 'driverLine', price: number): ReactElement =>
    <ValueRow label={t(`bookings.detail.${key}`, { days, price: money(price) })} value={money(days * price)} />
  return (
    <Section title={t('bookings.detail.price')}>
      <Card>
        {line('carLine', daily_price)}
        {booking.with_driver && line('driverLine', driver_price)}
        <ValueRow label={t('bookings.detail.total')} value={money(booking.total)} />
        <ValueRow label={t('bookings.detail.fee')} value={`− ${money(booking.platform_fee)}`} />
        <ValueRow strong label={t('bookings.detail.afterFee')} value={money(netOf(booking))} />
      </Card>
    </Section>
  )
}

export const Place = ({ booking: { delivery_lat, delivery_lng } }: { booking: Booking }): ReactElement => {
  const t = useT()
  const { name, address, lat, lng } = useSession().business
  if (delivery_lat !== null && delivery_lng !== null) {
    return (
      <Section title={t('bookings.detail.deliveryPlace')}>
        <Card><PinMap pin={{ lat: delivery_lat, lng: delivery_lng }} label={t('bookings.detail.deliverHere')} /></Card>
      </Section>
    )
  }
  return (
    <Section title={t('bookings.detail.pickupPlace')}>
      <Card>
        <Text selectable>{address}</Text>
        {lat !== null && lng !== null && <PinMap pin={{ lat, lng }} label={name} />}
      </Card>
    </Section>
  )
}
