import type { Booking } from '@rental/contract'
import { netOf } from '@rental/rules'
import type { ReactElement } from 'react'
import ValueRow from '@/components/base/ValueRow'
import { useFormat } from '@/hooks/useFormat'
import { useLatestPassed } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { NET_KINDS, netKindOf, standingOf, turningPoints } from '@/utils/bookingStanding'

/** Adds up what the cards of a list show with `showNet`. */
const NetSums = ({ bookings }: { bookings: Booking[] }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const now = useLatestPassed(bookings.flatMap(turningPoints))
  return (
    <>
      {NET_KINDS.map((kind) => {
        const nets = bookings.filter((booking) => netKindOf(standingOf(booking, now)) === kind).map(netOf)
        return nets.length > 0 && <ValueRow key={kind} strong label={t(`bookings.sums.${kind}`, { count: nets.length })} value={format.money(nets.reduce((sum, net) => sum + net))} />
      })}
    </>
  )
}

export default NetSums
