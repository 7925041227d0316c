import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import CarSearchField from '@/components/allotment/CarSearchField'
import Button from '@/components/base/Button'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'
import { useT } from '@/hooks/useT'

const STEP = 20

interface ShortListProps<Item> {
  items: Item[]
  matches: (item: Item, search: string) => boolean
  /** These stay in sight wherever they come in the list, and whatever is searched for. */
  isKept?: (item: Item) => boolean
  children: (shown: Item[]) => ReactElement
}

/**
 * Cars or units inside a scrolling page or dialog, which draws all that it is given.
 * Of a long list it gives the first few, with a search and a button for more.
 */
const ShortList = <Item extends object>({ items, matches, isKept, children }: ShortListProps<Item>): ReactElement => {
  const t = useT()
  const [search, setSearch] = useState('')
  const [wanted, setWanted] = useState(STEP)
  if (items.length <= STEP) {
    return children(items)
  }

  const found = items.filter((item) => matches(item, search))
  const first = new Set(found.slice(0, wanted))
  const shown = items.filter((item) => first.has(item) || isKept?.(item))
  const hidden = found.slice(wanted).filter((item) => !isKept?.(item)).length
  const searchFor = (text: string): void => {
    setSearch(text)
    setWanted(STEP)
  }
  const moreLabel = t('common.showMore', { count: Math.min(hidden, STEP) })
  const showMore = (): void => setWanted(wanted + STEP)

  return (
    <View style={styles.list}>
      <CarSearchField value={search} onChange={searchFor} />
      {found.length === 0 && <Text color="muted">{t('common.noCarMatches')}</Text>}
      {shown.length > 0 && children(shown)}
      {hidden > 0 && <Button small variant="text" label={moreLabel} onPress={showMore} />}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
})

export default ShortList
