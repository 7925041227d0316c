import type { DayRange } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import Note from '@/components/statistics/Note'
import { colors, layout, space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { stretchNames } from '@/utils/charts'

const KEYS = [['now', colors.brand], ['before', colors.border]] as const

const EarningsChart = (): ReactElement => {
  const { t, format, stats, openReturned } = useReport()
  if (stats.rentals === 0) {
    return <Note icon="payments" text={t('statistics.chart.noEarnings')} />
  }
  const compares = stats.previous.rentals > 0
  const against = ({ from, to }: DayRange): string =>
    t('statistics.period.against', { range: `${from === to ? '' : `${format.day(from, 'D MMM')} – `}${format.dayRange({ from: to, to })}` })
  const columns = stats.series.map((row): Column => ({
    ...stretchNames(row, stats, format),
    value: row.earnings,
    behind: row.previous.earnings,
    text: format.money(row.earnings),
    detail: compares ? [against(row.previous), format.money(row.previous.earnings)] : undefined,
    onOpen: row.earnings > 0 ? () => openReturned({ range: row }) : undefined,
  }))
  return (
    <>
      {compares && (
        <View aria-hidden style={styles.legend}>
          {KEYS.map(([key, backgroundColor]) => (
            <View key={key} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor }]} />
              <Text variant="caption" color="muted">{t(`statistics.chart.${key}`)}</Text>
            </View>
          ))}
        </View>
      )}
      <ColumnChart title={t('statistics.figures.earnings')} columns={columns} axisText={format.shortMoney} height={140} />
    </>
  )
}

const styles = StyleSheet.create({
  legend: { ...layout.wrap, columnGap: space.md },
  key: { ...layout.row, gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
})

export default EarningsChart
