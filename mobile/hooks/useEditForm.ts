import { atMostUnits, type OverrideBody, overrideBody, withinReach } from '@rental/contract'
import type { Day } from '@rental/rules'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { lastEditStore } from '@/hooks/useLastEdit'
import { useToday } from '@/hooks/useNow'
import { type SaveForm, useSaveForm } from '@/hooks/useSaveForm'
import { closeFleet, writeOverrides } from '@/services/allotment'
import { haptics } from '@/services/feedback'
import { WEEKDAYS } from '@/utils/calendar'
import { typedAmount } from '@/utils/typedAmount'

export const EDIT_ACTIONS = ['close', 'open', 'number', 'clear'] as const
type EditAction = (typeof EDIT_ACTIONS)[number]

const OPEN_UNITS = { close: 0, open: 'all', clear: null } as const

interface TypedEdit {
  from: Day
  to: Day
  weekdays: number[]
  open_units: string
  note: string
}

export interface EditForm extends SaveForm<TypedEdit, OverrideBody> {
  action: EditAction
  setAction: (action: EditAction) => void
  typed: TypedEdit
  /** What Save would send; absent while a field is wrong. */
  edit?: OverrideBody
  setDays: (days: Partial<Pick<TypedEdit, 'from' | 'to' | 'weekdays'>>) => void
}

interface EditFormOptions {
  /** Without one, the form closes the whole fleet. */
  carId?: string
  unitCount: number
  day: Day
  /** Leaves the form for the calendar that shows this day. */
  showSaved: (day: Day) => void
}

export const useEditForm = ({ carId, unitCount, day, showSaved }: EditFormOptions): EditForm => {
  const today = useToday()
  const [action, setAction] = useState<EditAction>('close')
  const openUnits = action === 'number' ? typedAmount(z.number()) : z.string().transform(() => OPEN_UNITS[action])
  const schema = z.object({ from: z.string(), to: z.string(), weekdays: z.array(z.number()), note: z.string(), open_units: openUnits })
    .transform((body): z.input<typeof overrideBody> => body)
    .pipe(overrideBody.check(...withinReach(today), atMostUnits(unitCount)))

  const save = useSaveForm({
    schema,
    defaults: { from: day, to: day, weekdays: WEEKDAYS, open_units: String(unitCount), note: '' },
    send: (body) => (carId ? writeOverrides(carId, body) : closeFleet(body)),
    onDone: ({ edit_id }, edit) => {
      haptics.success()
      lastEditStore.set({ id: edit_id, carId, from: edit.from, to: edit.to })
      leave()
    },
  })
  const { form } = save
  const typed = useWatch({ control: save.control }) as TypedEdit
  const leave = useDiscardGuard(typed.note.trim() !== '', () => showSaved(typed.from))

  const setDays: EditForm['setDays'] = ({ from = typed.from, to = typed.to, weekdays = typed.weekdays }) => {
    form.setValue('from', from)
    form.setValue('to', to)
    form.setValue('weekdays', weekdays)
    void form.trigger(['from', 'to', 'weekdays'])
  }

  return { ...save, action, setAction, typed, setDays, edit: schema.safeParse(typed).data }
}
