import type { ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { BAR_LOOKS, type BarKind } from '@/components/timeline/barLooks'
import Stripes from '@/components/timeline/Stripes'
import { radius, sizes } from '@/config/theme'

export const LANE_HEIGHT = sizes.touch
/** Above the first lane, and under the last. */
export const LANE_MARGIN = 4

const NARROWEST = 4
const NARROWEST_TOUCH = 24
const ICON_SIZE = 13
const ICON_ROOM = 15
const WORD_ROOM = 38
const TWO_LINE_ROOM = 90
const PADDING = 4

/** Along a row, in points. */
export interface Extent {
  left: number
  width: number
}

interface TimelineBarProps extends Extent {
  kind: BarKind
  lane: number
  marks?: IconName[]
  /** The striped parts. */
  stretches: Extent[]
  title: string
  /** A second line, where there is room. */
  detail?: string | null
  /** What a screen reader says. */
  label: string
  scrolled: Animated.Value
  onPress: () => void
}

/** Drawn to the minute; a short one is wider to the touch. Its icons and text follow the scroll. */
const TimelineBar = (
  { kind, lane, left, marks = [], stretches, title, detail, label, scrolled, onPress, ...size }: TimelineBarProps,
): ReactElement => {
  const { icon, background, text: ink } = BAR_LOOKS[kind]
  const width = Math.max(NARROWEST, size.width)
  const margin = Math.max(0, NARROWEST_TOUCH - width) / 2
  const icons = [icon, ...marks].slice(0, Math.floor(width / ICON_ROOM))
  const room = width - icons.length * ICON_ROOM
  const hasWords = room >= WORD_ROOM
  const slack = hasWords ? room - PADDING : 0
  const translateX = scrolled.interpolate({
    inputRange: [left, left + Math.max(1, slack)],
    outputRange: [0, slack],
    extrapolate: 'clamp',
  })
  const area = { left: left - margin, top: LANE_MARGIN + lane * LANE_HEIGHT, paddingHorizontal: margin }
  const face = { width, backgroundColor: background, borderColor: ink }
  const text = { ...CELL_TEXT, variant: 'caption', style: { color: ink } } as const
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.area, area, margin > 0 && styles.onTop]}>
      <View style={[styles.bar, kind === 'blocked' && styles.square, face]}>
        {stretches.map((stretch) => (
          <View key={stretch.left} style={[styles.stretch, { ...stretch, left: stretch.left - left - 1 }]}>
            <Stripes color={ink} />
          </View>
        ))}
        <Animated.View style={[styles.words, hasWords ? { transform: [{ translateX }] } : styles.iconsOnly]}>
          {icons.map((name) => <Icon key={name} name={name} size={ICON_SIZE} color={ink} />)}
          {hasWords && (
            <View style={styles.lines}>
              <Text {...text} weight="semibold">{title}</Text>
              {room >= TWO_LINE_ROOM && detail ? <Text {...text}>{detail}</Text> : null}
            </View>
          )}
        </Animated.View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  area: { position: 'absolute', height: LANE_HEIGHT, paddingVertical: 2 },
  onTop: { zIndex: 1 },
  bar: { flex: 1, justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: radius.card },
  square: { borderRadius: 0 },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  words: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: PADDING, paddingRight: 1 },
  iconsOnly: { justifyContent: 'center', paddingLeft: 0, paddingRight: 0 },
  lines: { flexShrink: 1, marginLeft: 1 },
})

export default TimelineBar
