import type { BookingEvent } from '@rental/contract'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** Who did what to a booking, and when, in words. */
export const useEventText = (renterName: string): ((event: BookingEvent) => { what: string, when: string }) => {
  const t = useT()
  const format = useFormat()
  const { me } = useSession()
  return ({ kind, at, by, user_id, user_email, plate }) => {
    const member = user_id === me.id ? t('bookings.events.you') : user_email ?? t('bookings.events.formerMember')
    return {
      what: t(`bookings.events.${kind}`, { who: by === 'renter' ? renterName : member }),
      when: [format.dateTime(at), plate].filter(Boolean).join(' · '),
    }
  }
}
