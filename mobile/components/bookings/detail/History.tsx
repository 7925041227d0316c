import type { Booking, BookingEvent } from '@rental/contract'
import { BOOKING_STATES } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import { colors, layout, radius, space, stateColors } from '@/config/theme'
import { useEventText } from '@/hooks/useEventText'
import { useT } from '@/hooks/useT'

/** An event that entered a state has that state's colour. */
const dotColor = ({ kind }: BookingEvent): string => {
  const state = BOOKING_STATES.find((name) => name === kind)
  return state ? stateColors[state].text : colors.muted
}

const History = ({ booking, events }: { booking: Booking, events: BookingEvent[] }): ReactElement => {
  const t = useT()
  const describe = useEventText(booking)
  return (
    <Section title={t('bookings.detail.history')}>
      <Card style={styles.card}>
        {events.map((event, index) => {
          const { what, when, changes } = describe(event)
          const isLast = index === events.length - 1
          return (
            <View key={index} accessible style={styles.event}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: dotColor(event) }]} />
                {!isLast && <View style={styles.thread} />}
              </View>
              <View style={[layout.fill, !isLast && styles.spaced]}>
                <Text>{what}</Text>
                {changes.map((change) => <Text key={change} variant="caption">{change}</Text>)}
                <Text variant="caption" color="muted">{when}</Text>
              </View>
            </View>
          )
        })}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  thread: { flex: 1, width: 2, backgroundColor: colors.disabled },
  spaced: { paddingBottom: space.sm },
})

export default History
