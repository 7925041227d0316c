import { type Booking, instantField, totalField } from '@rental/contract'
import { currencySymbol, DAY_MS } from '@rental/rules'
import { type ReactElement, useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import PlanOutcome from '@/components/bookings/PlanOutcome'
import Refusal from '@/components/bookings/Refusal'
import FormAmount from '@/components/form/FormAmount'
import FormTime from '@/components/form/FormTime'
import { useSession } from '@/context/SessionContext'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { changeDates, previewDates } from '@/services/bookings'
import { serverNow } from '@/services/clock'
import { toast } from '@/services/feedback'
import { typedAmount } from '@/utils/typedAmount'

/** The booked end while it is ahead; else the same time on the first day when it is. */
const nextEnd = ({ end_at }: Booking): string => {
  const end = Date.parse(end_at)
  const daysLate = Math.max(0, Math.floor((serverNow() - end) / DAY_MS) + 1)
  return new Date(end + daysLate * DAY_MS).toISOString()
}

/** The business changes a booking's dates. Save waits until the price and the moves are on show. */
const DatesDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const { business, isOwner } = useSession()
  const isOut = booking.state === 'picked_up'
  const isDirect = booking.source === 'direct'

  const schema = z.object({
    start_at: instantField,
    end_at: instantField,
    total: typedAmount(totalField.nullable(), business),
  })
  const save = useSaveForm({
    schema,
    defaults: { start_at: booking.start_at, end_at: nextEnd(booking), total: '' },
    ...useBookingAction<z.output<typeof schema>>({
      send: ({ total }) => changeDates(booking.id, {
        ...dates,
        total: total ?? undefined,
        make_room: Boolean(plan?.moves.length),
      }),
      onDone: () => toast.success(t('bookings.dates.done')),
      onSettled: onClose,
    }),
  })
  const { control, reset } = save
  const [start_at, end_at] = useWatch({ control, name: ['start_at', 'end_at'] })
  const dates: { start_at?: string, end_at: string } = isOut ? { end_at } : { start_at, end_at }
  const preview = useRead(previewDates(booking.id, dates))
  const plan: typeof preview.data = preview.isSuccess ? preview.data : undefined
  const refused = preview.error ? { failure: preview.error, retry: preview.refetch } : save
  // A refusal was of the dates that it was given.
  useEffect(reset, [reset, start_at, end_at])

  return (
    <ActionDialog
      booking={booking}
      title={t(isOut && !isDirect ? 'bookings.dates.extendTitle' : 'bookings.dates.action')}
      confirm={t('bookings.dates.confirm')}
      disabled={!plan}
      save={save}
      refusal={<Refusal write={refused} carId={booking.car_model_id} />}
      onClose={onClose}
    >
      <ValueRow label={t('bookings.change.booked')} value={format.span(booking.start_at, booking.end_at)} />
      {!isOut && <FormTime control={control} name="start_at" label={t('bookings.events.fields.start_at')} />}
      <FormTime control={control} name="end_at" label={t('bookings.events.fields.end_at')} min={today} />
      {isDirect
        ? <ValueRow strong label={t('bookings.dates.newTotal')} value={plan ? format.money(plan.total) : '–'} />
        : <Text color="muted">{t('bookings.dates.agreed')}</Text>}
      {isDirect && isOwner && (
        <FormAmount
          control={control}
          name="total"
          label={t('bookings.dates.total')}
          prefix={currencySymbol(business.currency)}
        />
      )}
      {plan && <PlanOutcome booking={{ ...booking, start_at }} plan={plan} />}
    </ActionDialog>
  )
}

export default DatesDialog
