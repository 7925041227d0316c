import {
  atMostUnits, type Car, fleetCloseBody, fleetEditBody, keepsPricesInLimits, type OverrideBody, overrideBody,
  withinReach,
} from '@rental/contract'
import type { Day, DaySelection } from '@rental/rules'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useSession } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { lastEditStore } from '@/hooks/useLastEdit'
import { useToday } from '@/hooks/useNow'
import { type SaveForm, useSaveForm } from '@/hooks/useSaveForm'
import { editFleet, writeOverrides } from '@/services/allotment'
import { haptics } from '@/services/feedback'
import { type CalendarView, WEEKDAYS } from '@/utils/calendar'
import { type EditChoices, type TypedEdit, typedEditSchema, unitsActionOf } from '@/utils/typedEdit'

type TypedDays = Pick<TypedEdit, 'from' | 'to' | 'weekdays' | 'dates'>

export interface EditForm extends SaveForm<TypedEdit, OverrideBody> {
  choices: EditChoices
  choose: (change: Partial<EditChoices>) => void
  typed: TypedEdit
  setDays: (days: Partial<TypedDays>) => void
  /** The chosen days; absent while they are wrong. */
  selection?: DaySelection
  /** What Save would send; absent while a field is wrong. */
  edit?: OverrideBody
  /** Nothing has been chosen to change yet. */
  isEmpty: boolean
  /** The calendar that shows this edit best. */
  view: CalendarView
}

interface EditFormOptions {
  /** The one car whose calendar the editor was opened from. Without it, the edit is the fleet's. */
  carId?: string
  /** The cars that the edit is for. */
  cars: Car[]
  unitCount: number
  day: Day
  dates?: Day[]
  view?: CalendarView
  /** Leaves the form for the calendar that shows this day. */
  showSaved: (day: Day, view: CalendarView) => void
}

export const useEditForm = ({ carId, cars, unitCount, day, dates, view, showSaved }: EditFormOptions): EditForm => {
  const today = useToday()
  const { business } = useSession()
  const [choices, setChoices] = useState<EditChoices>({
    topics: [view === 'prices' ? 'price' : 'units'],
    units: null,
    keepClosed: false,
    price: carId ? 'set' : 'raise',
    handover: 'stop',
  })
  const body = overrideBody.check(...withinReach(today), atMostUnits(unitCount), keepsPricesInLimits(cars))
  const schema = typedEditSchema(choices, body, business)

  const save = useSaveForm({
    schema,
    defaults: {
      from: dates?.[0] ?? day,
      to: dates?.at(-1) ?? day,
      weekdays: WEEKDAYS,
      dates: dates ?? null,
      open_units: String(unitCount),
      daily_price: '',
      price_percent: '',
      min_days: '2',
      note: '',
    },
    send: (edit) => (carId
      ? writeOverrides(carId, edit)
      : editFleet(fleetEditBody.parse({ ...edit, car_model_ids: cars.map((car) => car.id) }))),
    onDone: ({ edit_id }, edit) => {
      haptics.success()
      lastEditStore.set({ id: edit_id, carId, from: edit.from, to: edit.to })
      leave()
    },
  })
  const { form } = save
  const typed = useWatch({ control: save.control }) as TypedEdit
  const bestView = choices.topics.includes('price') ? 'prices' : 'stock'
  const hasTypedText = [typed.note, typed.daily_price, typed.price_percent].some((text) => text.trim() !== '')
  const leave = useDiscardGuard(hasTypedText, () => showSaved(typed.from, bestView))

  const setDays: EditForm['setDays'] = (change) => {
    const days: TypedDays = { ...typed, ...change }
    form.setValue('from', days.from)
    form.setValue('to', days.to)
    form.setValue('weekdays', days.weekdays)
    form.setValue('dates', days.dates)
    void form.trigger(['from', 'to', 'weekdays'])
  }

  const choose: EditForm['choose'] = (change) => {
    form.clearErrors(['open_units', 'daily_price', 'price_percent', 'min_days'])
    setChoices({ ...choices, ...change })
  }

  return {
    ...save,
    choices,
    choose,
    typed,
    setDays,
    selection: fleetCloseBody.check(...withinReach(today)).safeParse({ ...typed, note: null }).data,
    edit: schema.safeParse(typed).data,
    isEmpty: !unitsActionOf(choices) && choices.topics.every((topic) => topic === 'units') && typed.note.trim() === '',
    view: bestView,
  }
}
