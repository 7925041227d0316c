import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import { space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { useWrite } from '@/hooks/useWrite'
import { exportStats } from '@/services/statistics'
import { figureParts } from '@/utils/figures'

const MoneyPanel = (): ReactElement => {
  const report = useReport()
  const { t, format, counted, stats, carId, openReturned } = report
  const exporting = useWrite({ send: () => exportStats(stats, carId), toastFailures: true })
  const upcoming = [
    stats.upcoming_bookings > 0 ? counted('statistics.money.upcomingFrom', stats.upcoming_bookings) : t('statistics.money.noUpcoming'),
    ...stats.no_shows > 0 ? [counted('statistics.money.noShows', stats.no_shows)] : [],
  ]

  return (
    <Section title={t('statistics.money.title')}>
      {stats.rentals > 0 && (
        <Card rows>
          <View style={styles.block}>
            {figureParts('earnings', stats, report).map(([label, value]) => <ValueRow key={label} label={label} value={value} />)}
            <ValueRow strong label={t('statistics.money.net')} value={format.money(stats.earnings)} />
          </View>
          <View style={styles.block}>
            <ValueRow label={t('statistics.money.billedDays')} value={format.number(stats.billed_days)} />
            <ValueRow label={t('statistics.money.perDay')} value={format.money(stats.earnings / stats.billed_days)} />
          </View>
          <Row icon="receipt-long" title={counted('statistics.money.seeRentals', stats.rentals)} onPress={openReturned} />
          <Row
            writes
            icon="table-view"
            title={t(exporting.busy ? 'statistics.money.exporting' : 'statistics.money.export')}
            right={<Icon name="ios-share" size={22} />}
            disabled={exporting.busy}
            onPress={exporting.run}
          />
        </Card>
      )}
      <Card style={styles.upcoming}>
        <Text color="muted">{t('statistics.money.upcoming')}</Text>
        <Text variant="figure">{format.money(stats.upcoming_earnings)}</Text>
        <Text variant="caption" color="muted">{upcoming.join(' ')}</Text>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  block: { gap: space.sm, padding: space.md },
  upcoming: { gap: 2 },
})

export default MoneyPanel
