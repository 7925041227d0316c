import { ratioOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import ValueRow from '@/components/base/ValueRow'
import ExportRow from '@/components/statistics/ExportRow'
import Note from '@/components/statistics/Note'
import SourcesCard from '@/components/statistics/SourcesCard'
import { space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { MONEY, valueText } from '@/utils/changes'
import { FIGURES } from '@/utils/figures'

const MoneyPanel = (): ReactElement => {
  const report = useReport()
  const { t, format, counted, stats, openList } = report
  if (stats.rentals === 0) {
    return <Card><Note icon="payments" text={t('statistics.chart.noEarnings')} /></Card>
  }
  const parts = FIGURES.earnings.parts(stats, report)
  const money = (amount: number | null): string => valueText(MONEY, amount, report)
  return (
    <>
      <Card rows>
        <View style={styles.block}>
          {parts.map(([label, value]) => <ValueRow key={label} label={label} value={value} />)}
          <ValueRow strong label={t('statistics.money.net')} value={money(stats.earnings)} />
        </View>
        <Row
          icon="receipt-long"
          title={counted('statistics.money.seeRentals', stats.rentals)}
          onPress={() => openList('earned', t('statistics.figures.earnings'))}
        />
      </Card>
      <SourcesCard />
      <Card rows>
        <ExportRow format="xlsx" />
        <ExportRow format="csv" />
      </Card>
      <Card>
        <ValueRow label={t('statistics.money.billedDays')} value={format.number(stats.billed_days)} />
        <ValueRow label={t('statistics.money.perDay')} value={money(ratioOf(stats.earnings, stats.billed_days))} />
        <ValueRow label={t('statistics.money.fleetDays')} value={format.number(stats.fleet_unit_days)} />
        <ValueRow label={t('statistics.money.perUnitDay')} value={money(stats.earnings_per_unit_day)} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  block: { gap: space.sm, padding: space.md },
})

export default MoneyPanel
