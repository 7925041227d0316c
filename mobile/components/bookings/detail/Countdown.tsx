import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { colors, layout, space, tones } from '@/config/theme'
import { useCountdown } from '@/hooks/useCountdown'
import { useT } from '@/hooks/useT'

/** The head of a card that waits for an answer: the time left, and beside it what is at stake. */
const Countdown = ({ until, children }: { until: string, children: ReactNode }): ReactElement => {
  const t = useT()
  const { text, urgent, share } = useCountdown(until)
  const ink = urgent ? tones.danger.text : colors.link
  return (
    <View style={{ backgroundColor: urgent ? tones.danger.background : colors.tint }}>
      <View style={styles.lead}>
        <View accessible>
          <Text variant="caption" style={{ color: ink }}>{t('bookings.detail.answerWithin')}</Text>
          <Text variant="figure" testID="countdown" style={[styles.digits, { color: ink }]}>{text}</Text>
        </View>
        {children}
      </View>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: urgent ? colors.error : colors.brand }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  lead: { ...layout.wrap, justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: space.sm },
  digits: { fontVariant: ['tabular-nums'] },
  bar: { height: 3, marginTop: -3 },
})

export default Countdown
