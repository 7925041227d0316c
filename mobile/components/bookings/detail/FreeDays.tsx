import { useNavigation } from '@react-navigation/native'
import type { BookingDetail } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, radius, space, tones } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

type StockDay = NonNullable<BookingDetail['days']>[number]

interface DaysProps {
  days: StockDay[]
  onOpen: (date: string) => void
}

/** More would be too narrow for a thumb. */
const MOST_CELLS = 6
/** More would be too narrow for gaps between them. */
const MOST_SPACED_BARS = 70
const BAR_HEIGHT = 26
/** Faded, so that the tight days draw the eye. */
const ROOMY_BAR = `${colors.success}66`

const toneOf = (free: number): { background: string, text: string } =>
  [tones.danger, tones.warning][free] ?? tones.success

const Cells = ({ days, onOpen }: DaysProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <View style={styles.cells}>
      {days.map(({ date, open, free }) => {
        const { background, text } = toneOf(free)
        return (
          <Touchable
            key={date}
            aria-label={t('bookings.stock.day', { day: format.day(date), count: free })}
            onPress={() => onOpen(date)}
            style={[styles.cell, { backgroundColor: background }]}
          >
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1} style={{ color: text }}>
              {format.day(date, 'ddd D')}
            </Text>
            <Text
              variant={free > 0 ? 'heading' : 'caption'}
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={[styles.count, { color: text }]}
            >
              {free > 0 ? free : t(open > 0 ? 'bookings.stock.full' : 'bookings.stock.closed')}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

/** A long rental: a bar for each day, and the tightest day in words. */
const Bars = ({ days, onOpen }: DaysProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const tightest = days.reduce((least, day) => (day.free < least.free ? day : least))
  const most = Math.max(...days.map(({ free }) => free))
  const day = format.day(tightest.date)
  const verdict = (): string => {
    if (tightest.free === 0) {
      return t('bookings.stock.fullDays', { count: days.filter(({ free }) => free === 0).length, day })
    }
    return tightest.free === most
      ? t('bookings.stock.even', { free: most, count: days.length })
      : t('bookings.stock.fewest', { count: tightest.free, day })
  }
  return (
    <Touchable onPress={() => onOpen(tightest.date)} style={styles.chart}>
      <View style={[styles.bars, days.length <= MOST_SPACED_BARS && styles.spaced]}>
        {days.map(({ date, free }) => (
          <View
            key={date}
            style={[styles.slot, { backgroundColor: free === 0 ? tones.danger.background : colors.page }]}
          >
            <View
              style={{
                height: Math.max(3, BAR_HEIGHT * free / Math.max(most, 2)),
                backgroundColor: [colors.error, colors.brand][free] ?? ROOMY_BAR,
              }}
            />
          </View>
        ))}
      </View>
      <Text variant="label" style={{ color: toneOf(tightest.free).text }}>{verdict()}</Text>
    </Touchable>
  )
}

const FreeDays = ({ carId, days }: { carId: string, days: StockDay[] }): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const Days = days.length > MOST_CELLS ? Bars : Cells
  return (
    <View style={styles.box}>
      <Text variant="caption" color="muted">{t('bookings.stock.title')}</Text>
      <Days days={days} onOpen={(date) => navigation.navigate('Allotment', { carId, date })} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  cells: { flexDirection: 'row', gap: 3 },
  cell: { ...layout.fill, alignItems: 'center', paddingVertical: 3, borderRadius: radius.card },
  count: { lineHeight: 24 },
  chart: { gap: space.xs },
  bars: { flexDirection: 'row', height: BAR_HEIGHT, overflow: 'hidden', borderRadius: 2 },
  spaced: { gap: 1 },
  slot: { ...layout.fill, justifyContent: 'flex-end' },
})

export default FreeDays
