import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { Car } from '@rental/contract'
import { type Day, earlierDay, laterDay, weekdayOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import CalendarCard from '@/components/allotment/CalendarCard'
import EditActionPicker from '@/components/allotment/EditActionPicker'
import { OutcomeDetails, OutcomeLine } from '@/components/allotment/EditOutcome'
import MonthGrid from '@/components/allotment/MonthGrid'
import PeriodFields from '@/components/allotment/PeriodFields'
import WeekdayToggles from '@/components/allotment/WeekdayToggles'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import SaveFooter from '@/components/form/SaveFooter'
import { carName, liveUnits } from '@/hooks/useCars'
import { useDayWindow } from '@/hooks/useDayWindow'
import { useEditForm } from '@/hooks/useEditForm'
import { useEditPreview } from '@/hooks/useEditPreview'
import { useT } from '@/hooks/useT'
import type { ScreenParams } from '@/navigation/routes'

interface DaysEditorProps {
  /** Without one, it closes the whole fleet. */
  car?: Car
  /** Chosen at first. */
  day: Day
}

/** The screen that writes overrides. Its calendar shows the days as they would be after saving. */
const DaysEditor = ({ car, day }: DaysEditorProps): ReactElement => {
  const t = useT()
  const navigation = useNavigation<NativeStackNavigationProp<ScreenParams>>()
  const unitCount = car ? liveUnits(car).length : 0
  const editor = useEditForm({
    carId: car?.id,
    unitCount,
    day,
    showSaved: (date) => (car ? navigation.popTo('Allotment', { carId: car.id, date }) : navigation.popTo('FleetOverview', { date })),
  })
  const { typed, edit, setDays, form: { formState: { errors } } } = editor
  const window = useDayWindow(typed.from)
  const { shownQuery, shownDays, outcomeQuery, outcome } = useEditPreview(car?.id, window.range, edit)

  const [firstTap, setFirstTap] = useState<Day>()
  const tap = (date: Day): void => {
    setDays({ from: earlierDay(firstTap ?? date, date), to: laterDay(firstTap ?? date, date) })
    setFirstTap(firstTap ? undefined : date)
  }
  const isChosen = (date: Day): boolean => typed.from <= date && date <= typed.to && typed.weekdays.includes(weekdayOf(date))

  return (
    <Screen
      title={t(car ? 'allotment.edit.title' : 'allotment.edit.fleetTitle')}
      subtitle={car && carName(car)}
      footer={(
        <>
          {outcome && <OutcomeLine outcome={outcome} />}
          <SaveFooter save={editor} disabled={edit && !outcome?.changes.length} />
        </>
      )}
    >
      {car ? <EditActionPicker editor={editor} unitCount={unitCount} /> : <Text color="muted">{t('allotment.edit.hints.close')}</Text>}
      <CalendarCard window={window} caption={<Text variant="caption" color="muted" align="center" style={styles.hint}>{t(firstTap ? 'allotment.edit.tapLast' : 'allotment.edit.tapFirst')}</Text>}>
        <QueryState query={shownQuery}>{() => <MonthGrid days={shownDays} isSelected={isChosen} onPick={tap} />}</QueryState>
      </CalendarCard>
      <PeriodFields
        value={typed}
        errors={errors}
        onChange={(range) => {
          setFirstTap(undefined)
          setDays(range)
        }}
      />
      <WeekdayToggles value={typed.weekdays} error={errors.weekdays?.message} onChange={(weekdays) => setDays({ weekdays })} />
      {editor.action !== 'clear' && <FormText control={editor.control} name="note" label={t('allotment.edit.note')} />}
      {edit && shownQuery.data && <QueryState query={outcomeQuery}>{() => outcome && <OutcomeDetails outcome={outcome} />}</QueryState>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingTop: 8, paddingBottom: 3 },
})

export default DaysEditor
