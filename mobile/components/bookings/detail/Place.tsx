import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import PinMap from '@/components/base/PinMap'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

export const isDelivered = (booking: Booking): boolean =>
  booking.delivery_lat !== null || Boolean(booking.delivery_address)

/** Where the car is handed over: at the renter's address or pin, or else at the business. */
const Place = ({ booking }: { booking: Booking }): ReactElement => {
  const t = useT()
  const { business } = useSession()
  const delivered = isDelivered(booking)
  const { name, address, lat, lng } = delivered
    ? {
        name: t('bookings.detail.deliverHere'),
        address: booking.delivery_address,
        lat: booking.delivery_lat,
        lng: booking.delivery_lng,
      }
    : business
  return (
    <Section title={t(delivered ? 'bookings.detail.deliveryPlace' : 'bookings.detail.pickupPlace')}>
      <Card>
        {address ? <Text selectable>{address}</Text> : null}
        {lat !== null && lng !== null && <PinMap pin={{ lat, lng }} label={name} />}
      </Card>
    </Section>
  )
}

export default Place
