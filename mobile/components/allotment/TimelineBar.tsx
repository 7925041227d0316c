import { type ReactElement, useId } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Path, Pattern, Rect } from 'react-native-svg'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import { COLUMN_WIDTH } from '@/components/allotment/DayTable'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, type Tone, tones } from '@/config/theme'

export const BAR_LOOKS = {
  accepted: { icon: 'event', tone: 'info' },
  picked_up: { icon: 'directions-car', tone: 'success' },
  overdue: { icon: 'alarm', tone: 'danger' },
  atRisk: { icon: 'warning', tone: 'danger' },
  blocked: { icon: 'build', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName, tone: Tone }>

const NARROWEST = 22
const NAMED_FROM = 60
const LABEL_ROOM = 120

const Stripes = (): ReactElement => {
  const id = useId()
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse"><Path d="M-1 1 1-1M0 8 8 0M7 9 9 7" stroke={colors.card} strokeWidth={1.5} opacity={0.6} /></Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  )
}

interface TimelineBarProps {
  kind: keyof typeof BAR_LOOKS
  /** In days from the first one on show. */
  start: number
  end: number
  /** Cut to its first word on a bar too short for all of it. */
  text: string
  /** What a screen reader says. */
  label: string
  scrolled: Animated.Value
  onPress: () => void
}

/** A block fills its row's height, so it still shows behind a booking. A long bar's text follows the scroll. */
const TimelineBar = ({ kind, start, end, text, label, scrolled, onPress }: TimelineBarProps): ReactElement => {
  const { icon, tone } = BAR_LOOKS[kind]
  const { background, text: ink } = tones[tone]
  const left = start * COLUMN_WIDTH
  const width = Math.max(NARROWEST, (end - start) * COLUMN_WIDTH)
  const slack = width - LABEL_ROOM
  const follow = slack > 0 && { transform: [{ translateX: scrolled.interpolate({ inputRange: [left, left + slack], outputRange: [0, slack], extrapolate: 'clamp' }) }] }
  const isBlock = kind === 'blocked'
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.area, { left, width }, !isBlock && styles.inset]}>
      <View style={[styles.bar, { backgroundColor: background }, !isBlock && [styles.booking, { borderColor: ink }]]}>
        {isBlock && <Stripes />}
        <Animated.View style={[styles.words, width < NAMED_FROM && styles.iconOnly, follow]}>
          <Icon name={icon} size={13} color={ink} />
          {width >= NAMED_FROM && <Text {...CELL_TEXT} variant="caption" weight="semibold" style={[styles.text, { color: ink }]}>{slack > 0 ? text : text.split(' ')[0]}</Text>}
        </Animated.View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, bottom: 0 },
  inset: { top: 3, bottom: 3, paddingVertical: 6, paddingRight: 1 },
  bar: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  booking: { borderWidth: 1, borderRadius: radius.card },
  words: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingLeft: 5, paddingRight: 2 },
  iconOnly: { justifyContent: 'center', paddingLeft: 2 },
  text: { flexShrink: 1 },
})

export default TimelineBar
