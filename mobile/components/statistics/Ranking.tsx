import { type ReactElement, type ReactNode, useState } from 'react'
import Button from '@/components/base/Button'
import Section from '@/components/base/Section'
import Segments from '@/components/base/Segments'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { useReport } from '@/hooks/useReport'
import { changeOn, valueText } from '@/utils/changes'
import { isNew, type Measure, rankedBy, type RankedRow } from '@/utils/rankings'

export interface RowLook {
  key: string
  title: string
  /** What it is, such as a plate's model. */
  about?: string
  left?: ReactNode
  onPress?: () => void
}

interface RankingProps<Row> {
  title: string
  rows: Row[]
  measures: Measure<Row>[]
  lookOf: (row: Row, by: Measure<Row>) => RowLook
  /** How many show until more are asked for. */
  first: number
  footer?: ReactNode
}

/** Models or plates by a figure that the owner picks, each against the compared period. */
const Ranking = <Row extends RankedRow>(props: RankingProps<Row>): ReactElement => {
  const { title, rows, measures, lookOf, first, footer } = props
  const report = useReport()
  const { t } = report
  const [by, setBy] = useState(measures[0] as Measure<Row>)
  const [order, setOrder] = useState<'best' | 'weakest'>('best')
  const most = by.name === 'utilisation' ? 1 : rows.reduce((top, row) => Math.max(top, by.now(row) ?? 0), 0) || 1

  const phraseOf = (row: Row, { scale, now, phrase }: Measure<Row>): string[] => {
    const text = valueText(scale, now(row), report)
    return now(row) === null ? [] : [phrase?.(text, report) ?? text]
  }
  const rowOf = (row: Row): ReactElement => {
    const { key, about, ...look } = lookOf(row, by)
    const others = measures.flatMap((measure) => (measure === by ? [] : phraseOf(row, measure)))
    const value = valueText(by.scale, by.before(row), report)
    return (
      <RankRow
        key={key}
        {...look}
        value={valueText(by.scale, by.now(row), report)}
        share={(by.now(row) ?? 0) / most}
        comparison={{
          about,
          before: isNew(row) ? t('statistics.cars.new') : t('statistics.cars.before', { value }),
          change: changeOn(by.scale, by.now(row), by.before(row), report),
        }}
        detail={others.map((text) => text.replaceAll(' ', '\u00a0')).join(' · ')}
      />
    )
  }

  const turnOrder = (): void => setOrder(order === 'best' ? 'weakest' : 'best')
  const orderButton = (
    <Button small variant="text" icon="swap-vert" label={t(`statistics.cars.${order}`)} onPress={turnOrder} />
  )
  return (
    <Section title={title} right={rows.length > 1 && orderButton}>
      <Segments
        options={measures.map(({ name }) => ({ value: name, label: t(`statistics.cars.${name}`) }))}
        value={by.name}
        onChange={(name) => setBy(measures.find((measure) => measure.name === name) ?? by)}
      />
      <RankCard items={rankedBy(rows, by, order)} first={first} renderItem={rowOf} footer={footer} />
    </Section>
  )
}

export default Ranking
