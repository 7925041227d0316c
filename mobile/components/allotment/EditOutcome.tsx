import type { Car } from '@rental/contract'
import { changedByPercent, type DayEdit, runsOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ShortDays, { countShortDays } from '@/components/allotment/ShortDays'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import { layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { carName } from '@/utils/cars'
import type { DayChange, EditOutcome } from '@/utils/editOutcome'

const SHOWN = 6

/** Stands over Save, so that it is seen without scrolling. */
export const OutcomeLine = ({ outcome, isEmpty }: { outcome?: EditOutcome, isEmpty: boolean }): ReactElement | null => {
  const t = useT()
  if (!outcome) {
    return isEmpty ? <View style={styles.line}><Text color="muted">{t('allotment.edit.what')}</Text></View> : null
  }
  const { changes, short, reopened } = outcome
  return (
    <View aria-live="polite" testID="outcome" style={styles.line}>
      <Text variant="label">
        {changes.length > 0 ? t('allotment.edit.changes', { count: changes.length }) : t('allotment.edit.noChange')}
      </Text>
      {reopened > 0 && <Tag tone="warning" icon="lock-open" label={t('allotment.edit.reopens', { count: reopened })} />}
      {short.length > 0 && (
        <Tag tone="danger" icon="warning" label={t('allotment.edit.goShort', { count: countShortDays(short) })} />
      )}
    </View>
  )
}

const FirstRows = ({ rows }: { rows: { key: string, label: string, value: string }[] }): ReactElement => {
  const t = useT()
  return (
    <Card>
      {rows.slice(0, SHOWN).map(({ key, label, value }) => (
        <View key={key} accessible style={styles.row}>
          <Text color="muted">{label}</Text>
          <Text variant="label" align="right" style={styles.value}>{value}</Text>
        </View>
      ))}
      {rows.length > SHOWN && <Text color="muted">{t('allotment.more', { count: rows.length - SHOWN })}</Text>}
    </Card>
  )
}

interface OutcomeDetailsProps {
  outcome: EditOutcome
  edit: DayEdit
  cars: Car[]
}

export const OutcomeDetails = ({ outcome, edit, cars }: OutcomeDetailsProps): ReactElement | null => {
  const { changes, short } = outcome
  const t = useT()
  const format = useFormat()
  if (changes.length === 0) {
    return null
  }
  // Several cars have no one price to show, so their days give the percentage, and each car gets a row of its own.
  const percent = cars.length > 1 ? edit.price_percent : undefined
  const priceChange = (before: number, after: number): string => `${format.money(before)} → ${format.money(after)}`
  const percentText = percent
    ? `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`
    : t('allotment.edit.price.actions.usual')

  const describe = ({ before, after, fields }: DayChange): string => fields.map((field) => {
    switch (field) {
      case 'override':
        return before.open === after.open
          ? t('allotment.edit.staysOpen', { count: after.open })
          : t('allotment.edit.opens', { before: before.open, after: after.open })
      case 'price_override':
        return percent === undefined ? priceChange(before.daily_price, after.daily_price) : percentText
      case 'min_days':
        return after.min_days > 1
          ? t('allotment.day.minDays', { count: after.min_days })
          : t('allotment.edit.minDays.none')
      case 'handover':
        return t(after.handover ? 'allotment.edit.handover.allow' : 'allotment.edit.handover.stop')
      case 'note':
        return t(edit.note ? 'allotment.edit.newNote' : 'allotment.edit.noNote')
    }
  }).join('\n')

  const described = changes.map((change) => ({ date: change.date, text: describe(change) }))
  const dayRows = runsOf(described, ({ text }) => text)
    .map((run) => ({ key: run.from, label: format.dayRange(run), value: run.first.text }))
  const carRows = percent && cars.map((car) => ({
    key: car.id,
    label: carName(car),
    value: priceChange(car.daily_price, changedByPercent(car.daily_price, percent)),
  }))
  return (
    <Section title={t('allotment.edit.preview')}>
      <FirstRows rows={dayRows} />
      {carRows ? <FirstRows rows={carRows} /> : null}
      <ShortDays cars={short} />
      <Text color="muted">{t(short.length > 0 ? 'allotment.edit.shortHint' : 'selling.staysAsIs')}</Text>
    </Section>
  )
}

const styles = StyleSheet.create({
  line: { ...layout.wrap, justifyContent: 'space-between', minHeight: 24 },
  // Two prices stay on one line, under the label if need be.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1 },
})
