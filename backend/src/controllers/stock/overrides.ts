import { atMostUnits, fleetCloseBody, overrideBody, withinReach } from '@rental/contract'
import { editedDays, settingOf } from '@rental/rules'
import { findCalendar } from '../../models/stock/calendars'
import { findEdit, isEditedSince, restoreOverrides, saveOverrides } from '../../models/stock/overrides'
import { withStockLock } from '../../models/scope'
import { countUnits } from '../../models/stock/units'
import type { Controller } from '../controller'
import { ApiError, checked, found } from '../../utils/errors'

export const writeOverrides: Controller<'writeOverrides'> = async ({ scope, broadcast, params, body }) => {
  const saved = await withStockLock(scope, { carId: params.id }, async (locked, carIds) => {
    const unitCount = await countUnits(locked, found(carIds[0]))
    const edit = checked(overrideBody.check(...withinReach(locked.clock.today), atMostUnits(unitCount)), body())
    const editId = await saveOverrides(locked, { carIds, dates: editedDays(edit) }, settingOf(edit))
    return { ...found(await findCalendar(locked, params.id, edit)), edit_id: editId }
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return saved
}

export const closeFleet: Controller<'closeFleet'> = async ({ scope, broadcast, body }) => {
  const closed = await withStockLock(scope, 'fleet', async (locked, carIds) => {
    const edit = checked(fleetCloseBody.check(...withinReach(locked.clock.today)), body())
    return { carIds, editId: await saveOverrides(locked, { carIds, dates: editedDays(edit) }, settingOf({ ...edit, open_units: 0 })) }
  })
  broadcast.stockChanged(scope.businessId, closed.carIds)
  return { edit_id: closed.editId }
}

/** Leaves alone the days that have passed and the cars deleted since. */
export const undoEdit: Controller<'undoEdit'> = async ({ scope, broadcast, params }) => {
  const restored = await withStockLock(scope, 'fleet', async (locked, carIds) => {
    const edit = found(await findEdit(locked, params.id))
    const cells = { carIds: edit.car_model_ids.filter((id) => carIds.includes(id)), dates: edit.dates.filter((date) => date >= locked.clock.today) }
    if (edit.undone || await isEditedSince(locked, edit, cells)) {
      throw new ApiError('already_handled')
    }
    await restoreOverrides(locked, edit, cells)
    return cells.carIds
  })
  broadcast.stockChanged(scope.businessId, restored)
}
