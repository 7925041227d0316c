import type { Car, Unit } from '@rental/contract'
import { type Clock, type DayRange, isBlocked, type Stock, stockDays, type StockUnit } from '@rental/rules'
import { type CarRow, toCarModel } from './cars'
import type { Scope } from '../scope'
import { loadStocks } from './stock'
import { loadTwinIds } from './units'

const todayOnly = ({ today }: Clock): DayRange => ({ from: today, to: today })

export const toUnit = (stock: Stock, { id, plate, retiredOn }: StockUnit, clock: Clock, twinIds: Set<string>): Unit => {
  const inFleet = isBlocked(stock.blocks, id, todayOnly(clock)) ? 'maintenance' : 'available'
  return { id, plate, status: retiredOn ? 'retired' : inFleet, twin: twinIds.has(id) || undefined }
}

/** Gives the function that adds to each of these cars its units and today's free number. */
export const loadFleetView = async (scope: Scope, cars: CarRow[]): Promise<(car: CarRow) => Car> => {
  const { clock } = scope
  const [stockOf, twinIds] = await Promise.all([
    loadStocks(scope, cars.map((car) => car.id), todayOnly(clock)),
    loadTwinIds(scope),
  ])
  return (car) => {
    const stock = stockOf(car.id)
    return Object.assign(toCarModel(car), {
      units: stock.units.map((unit) => toUnit(stock, unit, clock, twinIds)),
      free_today: stockDays(stock, todayOnly(clock), clock, [clock.today])[0]?.free ?? 0,
    })
  }
}

export const viewCar = async (scope: Scope, car: CarRow): Promise<Car> => (await loadFleetView(scope, [car]))(car)
