import { useNavigation } from '@react-navigation/native'
import { LIMITS, type Stats } from '@rental/contract'
import { type Day, daysBetween } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import CardTitle from '@/components/statistics/CardTitle'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { space } from '@/config/theme'
import { useToday } from '@/hooks/useNow'
import { useReport } from '@/hooks/useReport'

type SoldOut = Stats['sold_out'][number] & { net?: number }

interface SoldOutCardProps {
  /** Days in the period, or days from today on that the period's requests had asked for. */
  which: 'inPeriod' | 'ahead'
  rows: SoldOut[]
}

/** Sold-out days with turned-away requests. A row opens its requests, and its days to come open the model's editor. */
const SoldOutCard = ({ which, rows }: SoldOutCardProps): ReactElement | null => {
  const { t, format, counted, stats, modelName, isDeleted, openList } = useReport()
  const navigation = useNavigation()
  const today = useToday()

  const daysText = (dates: Day[]): string => {
    const to = dates.at(-1) ?? today
    const from = dates.find((date, index) => daysBetween(date, to) === dates.length - 1 - index) ?? to
    const range = format.dayRange({ from, to })
    const when = from === dates[0] ? range : t('statistics.soldOut.latestRun', { range })
    return `${counted('statistics.days', dates.length)} · ${when}`
  }
  const rowOf = ({ car_model_id: carId, dates, requests, net }: SoldOut): ReactElement => {
    const name = modelName(carId)
    const turnedAway = counted('statistics.soldOut.turnedAway', requests)
    const created = which === 'ahead' && { created_from: stats.from, created_to: stats.to }
    const filter = { car_model_id: carId, on_days: dates.join(), ...created }
    const onSale = isDeleted(carId) ? [] : dates.filter((date) => date >= today).slice(0, LIMITS.rangeDays)
    return (
      <View key={carId}>
        <RankRow
          title={name}
          value={net === undefined ? turnedAway : format.money(net)}
          detail={net === undefined ? daysText(dates) : `${turnedAway} · ${daysText(dates)}`}
          onPress={dates.length <= LIMITS.rangeDays ? () => openList('turnedAway', name, { filter }) : undefined}
        />
        {onSale.length > 0 && (
          <Button
            small
            variant="secondary"
            icon="edit-calendar"
            label={counted('statistics.soldOut.edit', onSale.length)}
            onPress={() => navigation.navigate('EditDays', { carId, dates: onSale })}
            style={styles.edit}
          />
        )}
      </View>
    )
  }

  const top = <CardTitle inset title={t(`statistics.soldOut.${which}`)} about={t(`statistics.soldOut.${which}About`)} />
  return rows.length > 0 ? <RankCard top={top} items={rows} first={3} renderItem={rowOf} /> : null
}

const styles = StyleSheet.create({
  edit: { alignSelf: 'flex-start', marginHorizontal: space.md, marginTop: -space.xs, marginBottom: space.xs },
})

export default SoldOutCard
