import type { ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import CardTitle from '@/components/statistics/CardTitle'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import { layout } from '@/config/theme'
import { useReport } from '@/hooks/useReport'

const ExpiredCard = (): ReactElement => {
  const { t, format, counted, stats, openCreated } = useReport()
  const columns = stats.expired_by_hour.map((count, hour): Column => ({
    value: count,
    tick: format.hour(hour),
    name: `${format.hour(hour)} – ${format.hour(hour + 1)}`,
    text: counted('statistics.requests', count),
  }))
  return (
    <Card>
      <Touchable onPress={() => openCreated('expired')} style={layout.row}>
        <View style={layout.fill}>
          <Text variant="figure">{format.money(stats.missed_earnings)}</Text>
          <Text color="muted">{counted('statistics.missed.expired', stats.bookings_by_state.expired)}</Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <CardTitle title={t('statistics.missed.hours')} />
      <ColumnChart title={t('statistics.missed.hours')} columns={columns} axisText={format.number} anchor="first" height={80} />
    </Card>
  )
}

export default ExpiredCard
