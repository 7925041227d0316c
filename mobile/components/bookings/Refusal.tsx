import type { ReactElement } from 'react'
import Obstacles from '@/components/bookings/Obstacles'
import SaveError from '@/components/form/SaveError'
import { useT } from '@/hooks/useT'
import type { WriteStatus } from '@/hooks/useWrite'

const UNIT_CAUSES = ['still_out', 'with_another', 'blocked', 'retired'] as const

/** As `SaveError`, for a write that needs a unit: where it got none, this names what is in the way. */
const Refusal = ({ write, carId }: { write: Pick<WriteStatus, 'failure' | 'retry'>, carId: string }): ReactElement => {
  const t = useT()
  const { failure } = write
  if (failure?.code !== 'no_unit_free' && failure?.code !== 'unit_unavailable') {
    return <SaveError write={write} />
  }
  const { cause, ...obstacles } = failure.details
  const unitCause = UNIT_CAUSES.find((name) => name === cause)
  const message = unitCause && t(`bookings.stock.causes.${unitCause}`)
  return (
    <Obstacles
      tone="danger"
      title={t(`errors.${failure.code}`)}
      message={message}
      carId={carId}
      obstacles={obstacles}
    />
  )
}

export default Refusal
