import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import type { ShownBooking } from '@/hooks/useBooking'
import { useEventText } from '@/hooks/useEventText'
import { useT } from '@/hooks/useT'

const AlreadyHandled = ({ booking }: { booking: ShownBooking }): ReactElement => {
  const t = useT()
  const describe = useEventText(booking)
  const latest = booking.events?.at(-1)
  // Until the refetch lands, the history may not yet hold the answer that came first.
  const text = latest && latest.kind !== 'requested' && latest.kind !== 'change_asked' ? describe(latest) : undefined
  return <Banner tone="danger" title={t('errors.already_handled')} message={text && `${text.what}\n${text.when}`} />
}

export default AlreadyHandled
