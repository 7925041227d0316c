import { useNavigation } from '@react-navigation/native'
import { type Booking, customerBody, directBookingFields, totalField, under } from '@rental/contract'
import { clockAt, type Currency, looksLikeShorthand, parseAmount } from '@rental/rules'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { useSession } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormat } from '@/hooks/useFormat'
import { type Room, useRoom } from '@/hooks/useRoom'
import { type SaveForm, useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import type { DirectBookingStart, ScreenProps } from '@/navigation/routes'
import { serverNow } from '@/services/clock'
import { createDirectBooking } from '@/services/directBookings'
import { haptics, toast } from '@/services/feedback'
import { daysLater, firstStart } from '@/utils/firstTimes'
import { newId } from '@/utils/newId'
import type { Placement } from '@/utils/placements'
import { typedAmount } from '@/utils/typedAmount'

/** What the form holds. */
export interface Typed {
  start_at: string
  end_at: string
  car_model_id: string
  name: string
  phone: string
  with_driver: boolean
  total: string
  notes: string
}

type Values = Omit<Typed, 'phone' | 'total' | 'notes'> & {
  phone?: string | null
  total: number | null
  notes?: string | null
}

const schemaFor = (currency: Currency, noCarChosen: string): z.ZodType<Values, Typed> => directBookingFields
  .pick({ start_at: true, end_at: true, with_driver: true, notes: true })
  .extend({
    ...customerBody.shape,
    car_model_id: z.string().min(1, noCarChosen),
    total: typedAmount(totalField.nullable(), currency),
  })
  .refine((typed) => Date.parse(typed.end_at) > Date.parse(typed.start_at), under('end_at', 'end_before_start')) as
  z.ZodType<Values, Typed>

export interface DirectBookingForm extends SaveForm<Typed, Values> {
  typed: Typed
  room: Room
  /** Where saving would put it. */
  placement?: Placement
  /** The unit that the user has asked for, free or not. */
  unitId: string | null
  setUnitId: (unitId: string | null) => void
  /** With the driver, if one is wanted. */
  listPrice?: number
  /** What saving would charge. */
  total?: number
}

export const useDirectBookingForm = (params: DirectBookingStart): DirectBookingForm => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation<ScreenProps<'DirectBooking'>['navigation']>()
  const { business } = useSession()
  // One id for all tries, so that a lost answer cannot lead to two bookings.
  const [id] = useState(newId)
  const [start] = useState(() => firstStart(params, clockAt(serverNow(), business.time_zone)))
  const [unitId, setUnitId] = useState(params.unitId ?? null)

  const save: SaveForm<Typed, Values> = useSaveForm({
    schema: schemaFor(business, t('direct.car.choose')),
    defaults: {
      start_at: start,
      end_at: daysLater(start, Number(params.days) || 1, business.time_zone),
      car_model_id: params.carId ?? '',
      name: '',
      phone: '',
      with_driver: false,
      total: '',
      notes: '',
    },
    askFirst: ({ total: typedTotal }) => {
      if (typedTotal === null || listPrice === undefined || !looksLikeShorthand(typedTotal, listPrice)) {
        return undefined
      }
      const amounts = { total: format.money(typedTotal), price: format.money(listPrice) }
      return {
        title: t('direct.shorthand.title'),
        message: t('direct.shorthand.message', amounts),
        action: t('direct.shorthand.action'),
        cancel: t('direct.shorthand.keep'),
      }
    },
    send: ({ name, phone, total, ...fields }) => createDirectBooking({
      ...fields,
      id,
      customer: { name, phone },
      total: total ?? undefined,
      with_driver: withDriver,
      // A unit is named only if the user chose it, so that a suggestion that was taken meanwhile gives way to the next.
      unit_id: namedPlacement?.unit.id,
      make_room: Boolean(placement?.moves.length),
    }),
    onDone: (booking: Booking) => {
      haptics.success()
      toast.success(t('direct.saved', { plate: booking.plate ?? '' }))
      leave()
    },
  })

  const typed = useWatch({ control: save.control }) as Typed
  const room: Room = useRoom({ start_at: typed.start_at, end_at: typed.end_at }, typed.car_model_id)
  const namedPlacement = room.placements.find(({ key }) => key === unitId)
  const placement = namedPlacement ?? room.placements.at(0)
  const hasTyped = [typed.name, typed.phone, typed.total, typed.notes].some((text) => text.trim() !== '')
  const leave = useDiscardGuard(hasTyped, () => navigation.replace('BookingDetail', { id }))

  // The switch is gone if the model loses its driver while the form is open.
  const withDriver = typed.with_driver && room.offer?.total_with_driver !== null
  const listPrice = (withDriver ? room.offer?.total_with_driver : room.offer?.total) ?? undefined
  const named = parseAmount(typed.total, business)
  const total = 'value' in named ? named.value : listPrice

  return { ...save, typed, room, placement, unitId, setUnitId, listPrice, total }
}
