import { type ReactElement, type ReactNode, useState } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import { useReport } from '@/hooks/useReport'

interface RankCardProps<Item> {
  top?: ReactNode
  footer?: ReactNode
  items: Item[]
  /** Gives a `RankRow` with a key. */
  renderItem: (item: Item) => ReactElement
  /** How many show until more are asked for. */
  first: number
}

/** The rows lie in a scrolling page, which draws them all, so a long list unfolds in steps. */
const STEP = 50

const RankCard = <Item extends object>(props: RankCardProps<Item>): ReactElement => {
  const { top, footer, items, renderItem, first } = props
  const { t, counted } = useReport()
  const [wanted, setWanted] = useState(first)
  // A button in place of a single row would save nothing.
  const shown = items.length > wanted + 1 ? items.slice(0, wanted) : items
  const hidden = items.length - shown.length
  const moreLabel = hidden > STEP + 1
    ? counted('statistics.showMore', STEP)
    : counted('statistics.showAll', items.length)
  return (
    <Card rows>
      {top}
      {shown.map(renderItem)}
      {hidden > 0 && <Button small variant="text" label={moreLabel} onPress={() => setWanted(wanted + STEP)} />}
      {hidden === 0 && wanted > first && (
        <Button small variant="text" label={t('statistics.showFewer')} onPress={() => setWanted(first)} />
      )}
      {footer}
    </Card>
  )
}

export default RankCard
