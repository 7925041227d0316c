import type { Booking } from '@rental/contract'
import { addDays, netOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import ValueRow from '@/components/base/ValueRow'
import { useFormat } from '@/hooks/useFormat'
import { usePriceDifference } from '@/hooks/usePriceDifference'
import { useT } from '@/hooks/useT'

const Price = ({ booking }: { booking: Booking }): ReactElement => {
  const t = useT()
  const { money, dayRange } = useFormat()
  const signed = usePriceDifference()
  const { lines, days: billedDays, driver_price } = booking.price

  const rows = lines.map(({ from, days, daily_price }) => {
    const dates = dayRange({ from, to: addDays(from, days - 1) })
    const label = t(lines.length > 1 ? 'bookings.detail.datedLine' : 'bookings.detail.carLine', {
      dates,
      days,
      price: money(daily_price),
    })
    return { label, amount: days * daily_price }
  })
  if (booking.with_driver) {
    const label = t('bookings.detail.driverLine', { days: billedDays, price: money(driver_price) })
    rows.push({ label, amount: billedDays * driver_price })
  }
  // The owner may have named another total than the list price.
  const adjustment = rows.reduce((rest, { amount }) => rest - amount, booking.total)
  const hasFee = booking.source === 'marketplace'

  return (
    <Section title={t('bookings.detail.price')}>
      <Card>
        {rows.map(({ label, amount }) => <ValueRow key={label} label={label} value={money(amount)} />)}
        {adjustment !== 0 && <ValueRow label={t('bookings.detail.adjustment')} value={signed(adjustment)} />}
        <ValueRow strong={!hasFee} label={t('bookings.detail.total')} value={money(booking.total)} />
        {hasFee && <ValueRow label={t('bookings.detail.fee')} value={`− ${money(booking.platform_fee)}`} />}
        {hasFee && <ValueRow strong label={t('bookings.detail.afterFee')} value={money(netOf(booking))} />}
      </Card>
    </Section>
  )
}

export default Price
