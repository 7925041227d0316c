import type { DateChange } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Countdown from '@/components/bookings/detail/Countdown'
import PlanOutcome from '@/components/bookings/PlanOutcome'
import { colors, layout, space } from '@/config/theme'
import type { ShownBooking } from '@/hooks/useBooking'
import { useFormat } from '@/hooks/useFormat'
import { usePriceDifference } from '@/hooks/usePriceDifference'
import { useT } from '@/hooks/useT'

const OldAndNew = ({ label, from, to }: { label: string, from: string, to: string }): ReactElement => (
  <View accessible aria-label={from === to ? undefined : `${label}: ${from} → ${to}`}>
    <Text variant="caption" color="muted">{label}</Text>
    {from === to
      ? <Text>{from}</Text>
      : (
          <View style={layout.wrap}>
            <Text color="muted" style={styles.old}>{from}</Text>
            <Icon name="east" size={16} color={colors.brand} />
            <Text variant="label">{to}</Text>
          </View>
        )}
  </View>
)

/** The renter's change: the booked dates and price against the new ones, and what accepting would move. */
const ChangeCard = ({ booking, change }: { booking: ShownBooking, change: DateChange }): ReactElement => {
  const t = useT()
  const { dateTime, money } = useFormat()
  const signed = usePriceDifference()
  const difference = change.total - booking.total
  const plan = booking.change_outlook?.plan
  return (
    <>
      <Card rows testID="change">
        <Countdown until={change.expires_at}>
          <View accessible>
            <Text variant="caption" align="right">{t('bookings.change.title')}</Text>
            <Text variant="figure" align="right" color={difference > 0 ? 'success' : 'text'}>
              {difference === 0 ? t('bookings.change.samePrice') : signed(difference)}
            </Text>
          </View>
        </Countdown>
        <View style={styles.terms}>
          <OldAndNew
            label={t('bookings.detail.pickup')}
            from={dateTime(booking.start_at)}
            to={dateTime(change.start_at)}
          />
          <OldAndNew label={t('bookings.detail.return')} from={dateTime(booking.end_at)} to={dateTime(change.end_at)} />
          <OldAndNew label={t('bookings.detail.total')} from={money(booking.total)} to={money(change.total)} />
        </View>
      </Card>
      {plan && <PlanOutcome booking={{ ...booking, start_at: change.start_at }} plan={plan} />}
    </>
  )
}

const styles = StyleSheet.create({
  terms: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  old: { textDecorationLine: 'line-through' },
})

export default ChangeCard
