import { type ReactElement, type ReactNode, useState } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import { useReport } from '@/hooks/useReport'

interface RankCardProps<Item> {
  top?: ReactNode
  items: Item[]
  /** Gives a `RankRow` with a key. */
  renderItem: (item: Item) => ReactElement
  /** How many show until the rest are asked for. */
  first: number
}

const RankCard = <Item extends object>({ top, items, renderItem, first }: RankCardProps<Item>): ReactElement => {
  const { t, counted } = useReport()
  const [all, setAll] = useState(false)
  const folds = items.length > first + 1
  return (
    <Card rows>
      {top}
      {(folds && !all ? items.slice(0, first) : items).map(renderItem)}
      {folds && <Button small variant="text" label={all ? t('statistics.showFewer') : counted('statistics.showAll', items.length)} onPress={() => setAll(!all)} />}
    </Card>
  )
}

export default RankCard
