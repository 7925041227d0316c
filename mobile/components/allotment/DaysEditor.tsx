import type { Car } from '@rental/contract'
import { type Day, earlierDay, isAmong, laterDay } from '@rental/rules'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import CalendarCard from '@/components/allotment/CalendarCard'
import { OutcomeDetails, OutcomeLine } from '@/components/allotment/EditOutcome'
import EditTopics from '@/components/allotment/EditTopics'
import MonthGrid from '@/components/allotment/MonthGrid'
import PeriodFields from '@/components/allotment/PeriodFields'
import WeekdayToggles from '@/components/allotment/WeekdayToggles'
import Card from '@/components/base/Card'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import SwitchRow from '@/components/base/SwitchRow'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import SaveFooter from '@/components/form/SaveFooter'
import { liveUnits } from '@/hooks/useCars'
import { useDayWindow } from '@/hooks/useDayWindow'
import { useEditForm } from '@/hooks/useEditForm'
import { useEditPreview } from '@/hooks/useEditPreview'
import { useT } from '@/hooks/useT'
import type { CalendarView } from '@/utils/calendar'
import { carName } from '@/utils/cars'
import { removesNote, unitsActionOf } from '@/utils/typedEdit'

interface DaysEditorProps {
  /** One car, or those of the fleet that are chosen. */
  target: Car | Car[]
  /** Chosen at first, unless `dates`, which are in order, are given. */
  day: Day
  dates?: Day[]
  /** The calendar that the editor was opened from. */
  view?: CalendarView
  /** Leaves the editor for the calendar that shows this day. */
  showSaved: (day: Day, view: CalendarView) => void
  /** Above the fields. */
  children?: ReactNode
}

/** The screen that sets stock, prices and rules by date. Its calendar shows the days as they would be after saving. */
const DaysEditor = ({ target, children, ...start }: DaysEditorProps): ReactElement => {
  const t = useT()
  const car = Array.isArray(target) ? undefined : target
  const edited = { carId: car?.id, cars: [target].flat() }
  const editor = useEditForm({ ...edited, ...start, unitCount: car ? liveUnits(car).length : 0 })
  const { typed, edit, setDays, form: { formState: { errors } } } = editor
  const [firstTap, setFirstTap] = useState<Day>()
  const window = useDayWindow(typed.from)
  const { shownQuery, shownDays, outcomeQuery, outcome, closedCount } = useEditPreview(edited, window.range, editor)

  const tapInRange = (date: Day): void => {
    setDays({ from: earlierDay(firstTap ?? date, date), to: laterDay(firstTap ?? date, date) })
    setFirstTap(firstTap ? undefined : date)
  }
  const tapAmong = (dates: Day[], date: Day): void => {
    const left = dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort()
    setDays({ dates: left.length > 0 ? left : null, from: left[0] ?? date, to: left.at(-1) ?? date })
  }
  const tap = (date: Day): void => (typed.dates ? tapAmong(typed.dates, date) : tapInRange(date))

  const couldReopen = closedCount > 0 && ![null, 'close'].includes(unitsActionOf(editor.choices))
  const hint = typed.dates ? 'tapEach' : firstTap ? 'tapLast' : 'tapFirst'
  const showsLowest = editor.view === 'prices' && edited.cars.length > 1
  const caption = (
    <Text variant="caption" color="muted" align="center" style={styles.hint}>
      {t(`allotment.edit.${hint}`)}
      {showsLowest && `\n${t('allotment.edit.price.lowest')}`}
    </Text>
  )
  const footer = (
    <>
      <OutcomeLine outcome={outcome} isEmpty={editor.isEmpty} />
      <SaveFooter save={editor} disabled={editor.isEmpty || (edit && !outcome?.changes.length)} />
    </>
  )

  return (
    <Screen
      title={t(car ? 'allotment.edit.title' : 'allotment.edit.fleetTitle')}
      subtitle={car && carName(car)}
      footer={footer}
    >
      {children}
      <EditTopics editor={editor} car={car} />
      <CalendarCard window={window} caption={caption}>
        <QueryState query={shownQuery}>
          {() => <MonthGrid days={shownDays} view={editor.view} isSelected={isAmong(typed)} onPick={tap} />}
        </QueryState>
      </CalendarCard>
      {couldReopen && (
        <Card rows>
          <SwitchRow
            title={t('allotment.edit.keepClosed', { count: closedCount })}
            value={editor.choices.keepClosed}
            onChange={(keepClosed) => editor.choose({ keepClosed })}
          />
        </Card>
      )}
      <PeriodFields
        value={typed}
        errors={errors}
        onChange={(range) => {
          setFirstTap(undefined)
          setDays({ ...range, dates: null })
        }}
      />
      <WeekdayToggles
        value={typed.weekdays}
        error={errors.weekdays?.message}
        onChange={(weekdays) => setDays({ weekdays })}
      />
      {!removesNote(editor.choices) && (
        <FormText control={editor.control} name="note" label={t('allotment.edit.note')} />
      )}
      {edit && shownQuery.data && (
        <QueryState query={outcomeQuery}>
          {() => outcome && <OutcomeDetails outcome={outcome} edit={edit} cars={edited.cars} />}
        </QueryState>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingTop: 8, paddingBottom: 3 },
})

export default DaysEditor
