import type { ReactElement, Ref } from 'react'
import { FlatList, type FlatListProps, StyleSheet } from 'react-native'
import EmptyState, { type EmptyStateProps } from '@/components/base/EmptyState'
import { layout, space } from '@/config/theme'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

export interface ListProps<Item>
  extends Pick<FlatListProps<Item>, 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'> {
  items: readonly Item[]
  renderItem: (item: Item) => ReactElement
  empty: EmptyStateProps
  onRefresh: () => unknown
  /**
   * The first item stands at the bottom, as in a chat.
   * Items then keep their own distance, and there is no pull to refresh.
   */
  fromBottom?: boolean
  ref?: Ref<FlatList<Item>>
}

/** New items scroll into view only for a reader who is near them. */
const FOLLOW_NEWEST = { minIndexForVisible: 0, autoscrollToTopThreshold: 100 }

/** A screenful at first, then two either side. The default of ten either side slows every change of tab. */
const NEAR_THE_SCREEN = { initialNumToRender: 6, windowSize: 5 }

/** A virtualised list of cards, for a `<Screen scroll={false}>`. */
const List = <Item extends { id: string }>({
  items, renderItem, empty, onRefresh, fromBottom, ...list
}: ListProps<Item>): ReactElement => (
  <FlatList
    data={items}
    keyExtractor={(item) => item.id}
    renderItem={({ item }) => renderItem(item)}
    ListEmptyComponent={<EmptyState {...empty} />}
    refreshControl={usePullToRefresh(fromBottom ? undefined : onRefresh)}
    inverted={fromBottom && items.length > 0}
    maintainVisibleContentPosition={fromBottom ? FOLLOW_NEWEST : undefined}
    onEndReachedThreshold={1}
    contentContainerStyle={[styles.content, fromBottom && styles.gapless]}
    {...!fromBottom && NEAR_THE_SCREEN}
    {...list}
  />
)

const styles = StyleSheet.create({
  content: { ...layout.column, flexGrow: 1, gap: space.sm, padding: space.md },
  // The list measures its items but not the gaps,
  // and on the web an inverted one scrolls no further than it has measured.
  gapless: { gap: 0 },
})

export default List
