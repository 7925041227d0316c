import { findTwins } from '@rental/rules'
import { useMemo } from 'react'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readFleet } from '@/services/cars'
import { carName } from '@/utils/cars'

/**
 * Gives the function that names a unit's twins, as in "Same plate as B-1234-XY (Toyota Avanza)", or nothing for a unit
 * with none. A twin may be in any model, so this reads the fleet, unless the caller knows that it has no use for it.
 */
export const useTwinNote = ({ enabled = true } = {}): ((unitId: string) => string | undefined) => {
  const t = useT()
  // Twins are only ever mended, so a cached fleet will do, and no booking's change fetches it again.
  const fleet = useRead(readFleet(), { enabled: ({ state }) => enabled && state.data === undefined }).data
  const twins = useMemo(() => {
    const marked = fleet?.flatMap((car) => car.units.filter((unit) => unit.twin).map((unit) => ({ ...unit, car })))
    return findTwins(marked ?? [])
  }, [fleet])

  return (unitId) => {
    const others = twins.get(unitId)?.map(({ plate, car }) => `${plate} (${carName(car)})`)
    return others && t('fleet.twins.samePlateAs', { others: others.join(', ') })
  }
}
