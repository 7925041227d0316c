import {
  atMostUnits, fleetCloseBody, fleetEditBody, type FleetEditBody, keepsPricesInLimits, overrideBody, withinReach,
} from '@rental/contract'
import { editedDays } from '@rental/rules'
import { type Scope, withStockLock } from '../../models/scope'
import { findCalendar } from '../../models/stock/calendars'
import { type EditedCar, findEdit, isEditedSince, listEditedCars, revertEdit, saveEdit } from '../../models/stock/edits'
import { countUnits } from '../../models/stock/units'
import type { Services } from '../../services'
import { ApiError, checked, found, idOf } from '../../utils/errors'
import type { Controller } from '../controller'

export const writeOverrides: Controller<'writeOverrides'> = async ({ scope, broadcast, params, body }) => {
  const saved = await withStockLock(scope, { carId: params.id }, async (locked, carIds) => {
    const unitCount = await countUnits(locked, found(carIds[0]))
    const cars = await listEditedCars(locked, carIds)
    const checks = [...withinReach(locked.clock.today), atMostUnits(unitCount), keepsPricesInLimits(cars)]
    const edit = checked(overrideBody.check(...checks), body())
    const editId = await saveEdit(locked, cars, editedDays(edit), edit)
    return { ...found(await findCalendar(locked, params.id, edit)), edit_id: editId }
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return saved
}

/** One edit of the named models, or of all. An id that is not in the fleet is a 404, before any fault of the body. */
const editModels = async (
  { scope, broadcast }: Pick<Services, 'broadcast'> & { scope: Scope },
  namedIds: string[] | undefined,
  readEdit: (cars: EditedCar[], locked: Scope) => FleetEditBody,
): Promise<{ edit_id: string }> => {
  const { carIds, editId } = await withStockLock(scope, 'fleet', async (locked, fleetIds) => {
    if (namedIds?.some((id) => !fleetIds.includes(id))) {
      throw new ApiError('not_found')
    }
    const cars = await listEditedCars(locked, namedIds ?? fleetIds)
    const edit = readEdit(cars, locked)
    return { carIds: cars.map((car) => car.id), editId: await saveEdit(locked, cars, editedDays(edit), edit) }
  })
  broadcast.stockChanged(scope.businessId, carIds)
  return { edit_id: editId }
}

export const editFleet: Controller<'editFleet'> = (call) => {
  const sentIds: unknown = call.request.body?.car_model_ids
  const namedIds = Array.isArray(sentIds) ? sentIds.filter((id) => typeof id === 'string').map(idOf) : undefined
  return editModels(call, namedIds, (cars, { clock }) =>
    checked(fleetEditBody.check(...withinReach(clock.today), keepsPricesInLimits(cars)), call.body()))
}

export const closeFleet: Controller<'closeFleet'> = (call) => editModels(call, undefined, (_cars, { clock }) =>
  ({ ...checked(fleetCloseBody.check(...withinReach(clock.today)), call.body()), open_units: 0 }))

/** Leaves alone the days that have passed and the cars deleted since. */
export const undoEdit: Controller<'undoEdit'> = async ({ scope, broadcast, params }) => {
  const restored = await withStockLock(scope, 'fleet', async (locked, carIds) => {
    const edit = found(await findEdit(locked, params.id))
    const cells = {
      carIds: edit.car_model_ids.filter((id) => carIds.includes(id)),
      dates: edit.dates.filter((date) => date >= locked.clock.today),
    }
    if (edit.undone || await isEditedSince(locked, edit, cells)) {
      throw new ApiError('already_handled')
    }
    await revertEdit(locked, edit, cells)
    return cells.carIds
  })
  broadcast.stockChanged(scope.businessId, restored)
}
