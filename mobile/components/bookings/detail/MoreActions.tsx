import { type ReactElement, useState } from 'react'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import type { IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import type { DialogName } from '@/components/bookings/actions/BookingDialogs'
import type { DetailProps } from '@/components/bookings/detail/BookingBody'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useLatestPassed } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { mayChangeDates } from '@/utils/bookingStanding'

interface Action {
  dialog: DialogName
  icon: IconName
  title: string
  subtitle?: string
}

const useRareActions = ({ booking, standing: { state, change, pickupOpen, trouble } }: DetailProps): Action[] => {
  const t = useT()
  const format = useFormat()
  const { isOwner } = useSession()
  const undoUntil = Date.parse(booking.undo_until ?? '')
  const undoOpen = useLatestPassed([undoUntil]) < undoUntil
  const accepted = state === 'accepted'
  const actions: (Action | false)[] = [
    // While a change waits, its answer has the place of these three.
    change !== null && accepted && pickupOpen && {
      dialog: 'pickup',
      icon: 'north-east',
      title: t('bookings.pickup.action'),
    },
    change !== null && !accepted && { dialog: 'return', icon: 'south-west', title: t('bookings.return.action') },
    change !== null && accepted && { dialog: 'cancel', icon: 'close', title: t('bookings.cancel.confirm') },
    mayChangeDates(booking, isOwner) && { dialog: 'dates', icon: 'edit-calendar', title: t('bookings.dates.action') },
    trouble === 'late' && {
      dialog: 'record',
      icon: 'playlist-add-check',
      title: t('bookings.record.action'),
      subtitle: t('bookings.record.hint'),
    },
    undoOpen && (state === 'picked_up' || state === 'returned') && {
      dialog: 'undo',
      icon: 'undo',
      title: t(`bookings.undo.${state}.action`),
      subtitle: t('bookings.undo.until', { time: format.dateTime(undoUntil) }),
    },
  ]
  return actions.filter((action) => action !== false)
}

/** The rarer things to do with a booking, a tap below a row that names them. */
const MoreActions = (props: DetailProps): ReactElement | null => {
  const t = useT()
  const [open, setOpen] = useState(false)
  const actions = useRareActions(props)
  const rows = actions.map(({ dialog, ...row }) => {
    const choose = (): void => {
      setOpen(false)
      props.onOpen(dialog)
    }
    return <Row writes key={dialog} {...row} onPress={choose} />
  })
  if (rows.length < 2) {
    return rows.length === 0 ? null : <Card rows>{rows}</Card>
  }
  const title = t('bookings.detail.more')
  return (
    <>
      <Card rows>
        <Row
          icon="more-horiz"
          title={title}
          subtitle={actions.map((action) => action.title).join(' · ')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && <Dialog title={title} onClose={() => setOpen(false)}><Card rows>{rows}</Card></Dialog>}
    </>
  )
}

export default MoreActions
