import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import FormAmount from '@/components/form/FormAmount'
import type { FormTextProps } from '@/components/form/FormText'
import { useKilometres } from '@/hooks/useKilometres'
import { useT } from '@/hooks/useT'

type ReadingFieldProps<Typed extends FieldValues, Values> = FormTextProps<Typed, Values> & {
  /** The unit's last reading, to show under the field; null if it has none. */
  last?: number | null
}

/** An odometer reading. */
const ReadingField = <Typed extends FieldValues, Values>(
  { last, ...field }: ReadingFieldProps<Typed, Values>,
): ReactElement => {
  const t = useT()
  const km = useKilometres()
  const unknown = last === null ? t('bookings.pickup.firstReading') : undefined
  const helper = typeof last === 'number' ? t('bookings.pickup.lastReading', { distance: km(last) }) : unknown
  return <FormAmount unit="km" helper={helper} {...field} />
}

export default ReadingField
