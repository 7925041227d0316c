import { type endpoints, exportName, statsPeriod } from '@rental/contract'
import { laterDay, presetPeriod } from '@rental/rules'
import type { Slice } from '../../models/statistics/earnings'
import { everHadCar } from '../../models/statistics/fleetHistory'
import type { Call, Controller } from '../controller'
import { ApiError, checked, namedId } from '../../utils/errors'
import { earningsCsv } from './earningsCsv'
import { readReport } from './report'

const sliceOf = async ({ scope, query, request }: Pick<Call<typeof endpoints.readStats>, 'scope' | 'query' | 'request'>): Promise<Slice> => {
  const carId = namedId(request.query, 'car_model_id')
  if (carId && !await everHadCar(scope, carId)) {
    throw new ApiError('not_found')
  }
  const { from, to = laterDay(scope.clock.today, from ?? '') } = query()
  return { ...checked(statsPeriod, { from: from ?? presetPeriod('month', to).from, to }), carId }
}

export const readStats: Controller<'readStats'> = async (call) => readReport(call.scope, await sliceOf(call))

export const exportStats: Controller<'exportStats'> = async (call) => {
  const slice = await sliceOf(call)
  call.response.setHeader('Content-Disposition', `attachment; filename="${exportName(slice)}"`)
  return earningsCsv(call.scope, slice, call.settings)
}
