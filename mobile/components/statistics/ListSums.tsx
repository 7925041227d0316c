import type { ListSums as Sums } from '@rental/contract'
import { sumOf } from '@rental/rules'
import type { ReactElement } from 'react'
import ValueRow from '@/components/base/ValueRow'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** Money that comes in, and money that does not. A total across the two would mean nothing. */
const GROUPS = [['earned', 'expected'], ['missed', 'rejected']] as const

/** What a whole list of bookings adds up to, also the pages that have not been loaded. */
const ListSums = ({ sums }: { sums: Sums }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const kinds = GROUPS.flat().filter((kind) => sums[kind].count > 0)
  const counted = (count: number): { count: number, n: string } => ({ count, n: format.number(count) })
  const isAllSummed = sumOf(kinds, (kind) => sums[kind].count) === sums.count
  const isOneSum = isAllSummed && kinds.length === 1
  const hasTotal = isAllSummed && GROUPS.some((group) => group.join() === kinds.join())
  return (
    <>
      {kinds.map((kind) => (
        <ValueRow
          key={kind}
          strong={isOneSum}
          label={t(`statistics.sums.${kind}`, counted(sums[kind].count))}
          value={format.money(sums[kind].net)}
        />
      ))}
      {!isOneSum && (
        <ValueRow
          strong
          label={t('statistics.sums.all', counted(sums.count))}
          value={hasTotal ? format.money(sumOf(kinds, (kind) => sums[kind].net)) : ''}
        />
      )}
    </>
  )
}

export default ListSums
