import type { Stats } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import FigureCard from '@/components/statistics/FigureCard'
import Note from '@/components/statistics/Note'
import TopicRow from '@/components/statistics/TopicRow'
import { colors, layout, space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { stretchNames } from '@/utils/charts'

const EarningsCard = (): ReactElement => {
  const { t, format, stats, openList } = useReport()
  const title = t('statistics.figures.earnings')
  if (stats.rentals === 0) {
    return <FigureCard name="earnings"><Note icon="payments" text={t('statistics.chart.noEarnings')} /></FigureCard>
  }

  const compares = stats.previous.rentals > 0
  const against = ({ previous }: Stats['series'][number]): Column['detail'] => (previous
    ? [t('statistics.period.against', { range: format.dayRange(previous) }), format.money(previous.earnings)]
    : [t('statistics.chart.noSuchDay'), ''])
  const columns = stats.series.map((row): Column => ({
    ...stretchNames(row, stats, format),
    value: row.earnings,
    behind: row.previous?.earnings,
    text: format.money(row.earnings),
    detail: compares ? against(row) : undefined,
    onOpen: row.earnings > 0 ? () => openList('earned', title, { range: row }) : undefined,
  }))
  const keys = [[stats, colors.brand], [stats.previous, colors.border]] as const
  return (
    <FigureCard name="earnings" footer={<TopicRow topic="money" />}>
      {compares && (
        <View aria-hidden style={styles.legend}>
          {keys.map(([range, backgroundColor]) => (
            <View key={backgroundColor} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor }]} />
              <Text variant="caption" color="muted">{format.dayRange(range)}</Text>
            </View>
          ))}
        </View>
      )}
      <ColumnChart title={title} columns={columns} axisText={format.shortMoney} height={140} />
    </FigureCard>
  )
}

const styles = StyleSheet.create({
  legend: { ...layout.wrap, columnGap: space.md },
  key: { ...layout.row, gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
})

export default EarningsCard
