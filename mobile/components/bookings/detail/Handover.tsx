import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import CorrectionDialog from '@/components/bookings/actions/CorrectionDialog'
import { layout, space } from '@/config/theme'
import type { ShownBooking } from '@/hooks/useBooking'
import { useFormat } from '@/hooks/useFormat'
import { useKilometres } from '@/hooks/useKilometres'
import { useT } from '@/hooks/useT'
import { type Leg, legsOf } from '@/utils/legs'

const LegRows = ({ leg, onCorrect }: { leg: Leg, onCorrect: () => void }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const km = useKilometres()
  const row = (what: string, at: string | null, reading: number | null): ReactElement | null =>
    (at && reading !== null ? <ValueRow label={`${what} ${format.recent(at)}`} value={km(reading)} /> : null)
  const swapped = t('bookings.handover.swappedAt')
  return (
    <View testID="leg" style={styles.part}>
      <View style={styles.heading}>
        <Text variant="label" style={layout.fill}>{leg.plate}</Text>
        <Button small writes variant="text" label={t('bookings.handover.correct')} onPress={onCorrect} />
      </View>
      {row(leg.isFirst ? t('bookings.events.fields.picked_up_at') : swapped, leg.from, leg.odometer_out)}
      {row(leg.isLast ? t('bookings.events.fields.returned_at') : swapped, leg.to, leg.odometer_in)}
    </View>
  )
}

/** Each car that the renter has had, with its times and readings. */
const Handover = ({ booking }: { booking: ShownBooking }): ReactElement => {
  const t = useT()
  const km = useKilometres()
  const [correcting, setCorrecting] = useState<Leg>()
  const legs = legsOf(booking)
  const driven = legs.reduce((sum, leg) => sum + (leg.odometer_in ?? 0) - (leg.odometer_out ?? 0), 0)
  return (
    <Section title={t('bookings.handover.title')}>
      <Card rows>
        {legs.map((leg, index) => <LegRows key={index} leg={leg} onCorrect={() => setCorrecting(leg)} />)}
        {booking.returned_at && (
          <View style={styles.part}><ValueRow strong label={t('bookings.handover.driven')} value={km(driven)} /></View>
        )}
        {booking.notes ? <Text selectable style={styles.part}>{booking.notes}</Text> : null}
      </Card>
      {correcting && <CorrectionDialog booking={booking} leg={correcting} onClose={() => setCorrecting(undefined)} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  part: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  heading: { ...layout.row, marginVertical: -space.sm, marginRight: -space.sm },
})

export default Handover
