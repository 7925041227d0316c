import type { Block, CalendarDay } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import BlockRow from '@/components/allotment/BlockRow'
import { STATE_LOOKS } from '@/components/allotment/DayMarks'
import DayTerms from '@/components/allotment/DayTerms'
import Banner from '@/components/base/Banner'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import { colors, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { Translate } from '@/lang/i18n'
import { type CalendarView, hasTerms, stateOf } from '@/utils/calendar'

const FIGURES = ['in_service', 'open', 'booked', 'free'] as const

const overrideText = ({ override, in_service }: CalendarDay, t: Translate): string => {
  if (override === null) {
    return t('allotment.day.allOpen')
  }
  if (override > in_service) {
    return t('allotment.day.capped', { limit: override, count: in_service })
  }
  return override === 0 ? t('allotment.day.closed') : t('allotment.day.limit', { count: override })
}

interface DayFiguresProps {
  day: CalendarDay
  basePrice: number
  view: CalendarView
  /** Those that cover the day. */
  blocks: Block[]
  onOpenBlock: (block: Block) => void
}

/** Why a day has its number, its price and its marks. */
const DayFigures = ({ day, basePrice, view, blocks, onOpenBlock }: DayFiguresProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { business } = useSession()
  const state = stateOf(day)
  const terms = <DayTerms day={day} basePrice={basePrice} />
  return (
    <Section
      title={format.day(day.date, 'dddd, D MMMM YYYY')}
      right={state && <Tag label={t(`allotment.state.${state}`)} {...STATE_LOOKS[state]} />}
    >
      {view === 'prices' && terms}
      <Card rows testID="day-figures">
        <View style={styles.figures}>
          {FIGURES.map((figure) => (
            <View key={figure} accessible style={[styles.figure, figure === 'free' && styles.result]}>
              <Text variant="figure" color={figure === 'free' ? 'link' : 'text'}>{day[figure]}</Text>
              <Text
                variant="caption"
                color={figure === 'free' ? 'link' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {t(`allotment.day.${figure}`)}
              </Text>
            </View>
          ))}
        </View>
        {(day.override !== null || day.note !== null) && (
          <Row
            icon={day.override === 0 ? 'lock' : 'tune'}
            title={overrideText(day, t)}
            subtitle={day.note ?? undefined}
          />
        )}
        {blocks.map((block) => <BlockRow key={block.id} block={block} onPress={() => onOpenBlock(block)} />)}
      </Card>
      {day.short > 0 && (
        <Banner
          tone="danger"
          icon="warning"
          title={t('allotment.day.short', { count: day.short })}
          message={t('allotment.day.shortHint')}
        />
      )}
      {state === 'soldOut' && business.turnaround_minutes !== null && (
        <Text color="muted">{t('allotment.day.gapHint')}</Text>
      )}
      {view === 'stock' && hasTerms(day, 'prices') && terms}
    </Section>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', paddingVertical: space.sm },
  result: { backgroundColor: colors.tint },
})

export default DayFigures
