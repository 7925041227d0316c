import { type BookingState, sumOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { PieChart } from 'react-native-gifted-charts'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import CardTitle from '@/components/statistics/CardTitle'
import Note from '@/components/statistics/Note'
import { colors, layout, radius, sizes, space, stateFills } from '@/config/theme'
import { useReport } from '@/hooks/useReport'

const IN_ORDER = Object.keys(stateFills) as BookingState[]

const StatesCard = (): ReactElement => {
  const { t, format, stats: { bookings_by_state: counts }, openList } = useReport()
  const states = IN_ORDER.filter((state) => counts[state] > 0)
  const total = sumOf(states, (state) => counts[state])
  const title = t('statistics.states.title')
  if (total === 0) {
    return <Card><CardTitle title={title} /><Note icon="inbox" text={t('statistics.states.none')} /></Card>
  }
  const noun = t('statistics.states.total', { count: total })
  const openAll = (): void => openList('created', title)
  const centre = (): ReactElement => (
    <>
      <Text variant="figure" align="center" allowFontScaling={false}>{format.number(total)}</Text>
      <Text variant="caption" color="muted" align="center" allowFontScaling={false}>{noun}</Text>
    </>
  )
  return (
    <Card>
      <CardTitle title={title} about={t('statistics.states.about')} />
      <Touchable aria-label={`${format.number(total)} ${noun}`} onPress={openAll} style={styles.ring}>
        <View style={styles.drawing}>
          <PieChart
            donut
            data={states.map((state) => ({ value: counts[state], color: stateFills[state] }))}
            radius={76}
            innerRadius={54}
            strokeWidth={states.length > 1 ? 1 : 0}
            strokeColor={colors.card}
            centerLabelComponent={centre}
          />
        </View>
      </Touchable>
      <View>
        {states.map((state) => (
          <Touchable
            key={state}
            aria-label={`${t(`states.${state}`)}: ${format.number(counts[state])}`}
            onPress={() => openList('created', t(`states.${state}`), { filter: { state } })}
            style={styles.row}
          >
            <View style={[styles.dot, { backgroundColor: stateFills[state] }]} />
            <Text style={layout.fill}>{t(`states.${state}`)}</Text>
            <Text variant="label">{format.number(counts[state])}</Text>
            <Text color="muted" align="right" style={styles.share}>{format.percent(counts[state] / total)}</Text>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', paddingVertical: space.xs },
  drawing: { pointerEvents: 'none' },
  row: { ...layout.row, minHeight: sizes.touch, marginRight: -space.sm },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  share: { minWidth: 40 },
})

export default StatesCard
