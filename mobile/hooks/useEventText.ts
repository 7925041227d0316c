import { type Booking, type BookingEvent, isWithdrawn, type TracedField } from '@rental/contract'
import type { BookingState } from '@rental/rules'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useKilometres } from '@/hooks/useKilometres'
import { useT } from '@/hooks/useT'

interface EventText {
  what: string
  when: string
  /** A line for each value that changed, with from and to. */
  changes: string[]
}

/** Who did what to a booking, and when, in words. */
export const useEventText = (booking: Booking): ((event: BookingEvent) => EventText) => {
  const t = useT()
  const format = useFormat()
  const km = useKilometres()
  const { me } = useSession()

  const valueText = (field: TracedField, value: string | number | null): string => {
    if (value === null) {
      return '–'
    }
    if (typeof value === 'number') {
      return field === 'total' ? format.money(value) : km(value)
    }
    if (field === 'state') {
      return t(`states.${value as BookingState}`)
    }
    return field === 'notes' ? `“${value}”` : format.dateTime(value)
  }

  const wordingOf = (kind: BookingEvent['kind']): typeof kind | 'withdrawn' | 'entered' => {
    if (kind === 'cancelled' && isWithdrawn(booking)) {
      return 'withdrawn'
    }
    return kind === 'accepted' && booking.source === 'direct' ? 'entered' : kind
  }

  return ({ kind, at, by, user_id, user_email, plate, changes }) => {
    const member = user_id === me.id ? t('bookings.events.you') : user_email ?? t('bookings.events.formerMember')
    return {
      what: t(`bookings.events.${wordingOf(kind)}`, { who: by === 'renter' ? booking.renter.display_name : member }),
      when: [format.dateTime(at), plate].filter(Boolean).join(' · '),
      changes: changes.map(({ field, from, to }) =>
        `${t(`bookings.events.fields.${field}`)}: ${valueText(field, from)} → ${valueText(field, to)}`),
    }
  }
}
