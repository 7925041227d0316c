import { type Car, carFields, newCarBody, plateField, yearFieldOn } from '@rental/contract'
import { firstDuplicatePlate, looksLikeShorthand, type PlateList, readPlateList } from '@rental/rules'
import { useState } from 'react'
import { z } from 'zod'
import { useSession } from '@/context/SessionContext'
import { useChanges } from '@/hooks/useChanges'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { type SaveForm, useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { createCar, updateCar } from '@/services/cars'
import type { Question } from '@/services/confirm'
import { typedAmount } from '@/utils/typedAmount'

type Values = z.output<typeof newCarBody>
type Typed = Omit<Values, TypedAsText> & Record<TypedAsText, string>
type TypedAsText = 'year' | 'seats' | 'daily_price' | 'driver_price' | 'plates'

export type CarForm = SaveForm<Typed, Values>

/** Edits `car`, or adds one where there is none. An existing car's units are changed on Car Detail. */
export const useCarForm = (car: Car | undefined, onDone: () => void): CarForm => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const { business } = useSession()
  const [opened] = useState(car)
  const changesIn = useChanges(car)
  const duplicateText = (plate = ''): string => t('fleet.form.duplicatePlate', { plate })

  const listProblem = ({ plates, unclear }: PlateList): string | undefined => {
    if (unclear) {
      return t('fleet.form.unclearLine', unclear)
    }
    const refused = plates.find((plate) => !plateField.safeParse(plate).success)
    if (refused) {
      return t('fleet.form.notAPlate', { text: refused })
    }
    const duplicate = firstDuplicatePlate(plates)
    return duplicate ? duplicateText(duplicate) : newCarBody.shape.plates.safeParse(plates).error?.issues[0]?.message
  }

  const plateList = z.string().transform((typed, context) => {
    const list = readPlateList(typed)
    const message = listProblem(list)
    if (message && !opened) {
      context.addIssue({ code: 'custom', message })
    }
    return list.plates
  })

  const askFirst = ({ daily_price, driver_price }: Values): Question | undefined => {
    if (!driver_price || driver_price === opened?.driver_price || !looksLikeShorthand(driver_price, daily_price)) {
      return undefined
    }
    const amounts = { price: format.money(driver_price), meant: format.amount(driver_price * 1000) }
    return {
      title: t('fleet.form.lowDriverPrice.title', amounts),
      message: t('fleet.form.lowDriverPrice.message', amounts),
      action: t('fleet.form.lowDriverPrice.keep'),
      cancel: t('fleet.form.lowDriverPrice.change'),
    }
  }

  const { shape } = carFields
  return useSaveForm<Typed, Values, Car>({
    schema: carFields.extend({
      year: typedAmount(yearFieldOn(today)),
      seats: typedAmount(shape.seats),
      daily_price: typedAmount(shape.daily_price, business),
      driver_price: typedAmount(shape.driver_price, business),
      plates: plateList,
    }),
    defaults: {
      make: opened?.make ?? '',
      model: opened?.model ?? '',
      year: String(opened?.year ?? ''),
      seats: String(opened?.seats ?? ''),
      transmission: opened?.transmission ?? 'automatic',
      fuel: opened?.fuel ?? 'petrol',
      daily_price: opened ? format.amount(opened.daily_price) : '',
      driver_price: opened?.driver_price == null ? '' : format.amount(opened.driver_price),
      plates: '',
      photos: opened?.photos ?? [],
    },
    askFirst,
    send: ({ plates, ...values }) =>
      (opened ? updateCar(opened.id, changesIn(values)) : createCar({ ...values, plates })),
    refusals: { duplicate_plate: ({ details }) => ['plates', duplicateText(details.plate)] },
    success: t('fleet.form.saved'),
    onDone,
  })
}
