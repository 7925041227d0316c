import { type Day, daysBetween, IDLE_DAYS, sumOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Section from '@/components/base/Section'
import CardTitle from '@/components/statistics/CardTitle'
import ExpiredCard from '@/components/statistics/ExpiredCard'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { colors } from '@/config/theme'
import { carName } from '@/hooks/useCars'
import { useToday } from '@/hooks/useNow'
import { useReport } from '@/hooks/useReport'
import { rejectReasonText } from '@/utils/rejectReasons'

const FIRST_ROWS = 3

const MissedPanel = (): ReactElement => {
  const { t, format, counted, stats, isDeleted, openCreated, openAllotment } = useReport()
  const today = useToday()
  const { expired, rejected } = stats.bookings_by_state
  const { sold_out, idle_units } = stats
  const names = new Map(stats.top_cars.map((car) => [car.car_model_id, `${carName(car)} ${car.year}`]))
  const reasons = [
    ...stats.reject_reasons.map(({ reason, count }) => ({ title: rejectReasonText(reason, t), count })),
    { title: t('statistics.missed.otherReasons'), count: rejected - sumOf(stats.reject_reasons, (reason) => reason.count) },
  ].filter(({ count }) => count > 0)

  const toAllotment = (carId: string, date?: Day): { hint?: string, onPress?: () => void } =>
    (isDeleted(carId) ? {} : { hint: t('statistics.missed.opensAllotment'), onPress: () => openAllotment(carId, date) })

  const daysText = (dates: Day[]): string => {
    const to = dates.at(-1) ?? today
    const from = dates.find((date, index) => daysBetween(date, to) === dates.length - 1 - index) ?? to
    const range = format.dayRange({ from, to })
    return `${counted('statistics.days', dates.length)} · ${from === dates[0] ? range : t('statistics.missed.latestRun', { range })}`
  }

  return (
    <Section title={t('statistics.missed.title')}>
      {expired + rejected + sold_out.length + idle_units.length === 0 && (
        <Card rows>
          <Row left={<Icon name="check-circle" color={colors.success} />} title={t('statistics.missed.nothing')} subtitle={t('statistics.missed.nothingWhy')} />
        </Card>
      )}
      {expired > 0 && <ExpiredCard />}
      {rejected > 0 && (
        <Card rows>
          <CardTitle inset title={t('statistics.missed.reasons')} />
          {reasons.map(({ title, count }, index) => <RankRow key={index} title={title} value={format.number(count)} share={count / rejected} />)}
          <Button small variant="text" label={counted('statistics.missed.seeRejected', rejected)} onPress={() => openCreated('rejected')} />
        </Card>
      )}
      {sold_out.length > 0 && (
        <RankCard
          top={<CardTitle inset title={t('statistics.missed.soldOut')} about={t('statistics.missed.soldOutWhy')} />}
          items={sold_out}
          first={FIRST_ROWS}
          renderItem={({ car_model_id: id, dates, requests }) => (
            <RankRow
              key={id}
              title={names.get(id) ?? ''}
              value={counted('statistics.missed.turnedAway', requests)}
              detail={daysText(dates)}
              {...toAllotment(id, dates.find((date) => date >= today))}
            />
          )}
        />
      )}
      {idle_units.length > 0 && (
        <RankCard
          top={<CardTitle inset title={t('statistics.missed.idle')} about={counted('statistics.missed.idleWhy', IDLE_DAYS)} />}
          items={idle_units}
          first={FIRST_ROWS}
          renderItem={(unit) => (
            <RankRow
              key={unit.car_unit_id}
              title={unit.plate}
              value={counted('statistics.days', unit.days)}
              detail={`${names.get(unit.car_model_id)} · ${format.dayRange(unit)}`}
              {...toAllotment(unit.car_model_id)}
            />
          )}
        />
      )}
    </Section>
  )
}

export default MissedPanel
