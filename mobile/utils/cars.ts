import type { Car } from '@rental/contract'

export const carName = ({ make, model }: { make: string, model: string }): string => `${make} ${model}`

/** With its year, where the fleet has another model of the same name. */
export const distinctCarName = (car: Car, fleet: Car[]): string => {
  const name = carName(car)
  return fleet.some((other) => other.id !== car.id && carName(other) === name) ? `${name} ${car.year}` : name
}
