import type { ReactElement } from 'react'
import { FlatList, type FlatListProps, StyleSheet } from 'react-native'
import EmptyState, { type EmptyStateProps } from '@/components/base/EmptyState'
import { layout, space } from '@/config/theme'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

export interface ListProps<Item> extends Pick<FlatListProps<Item>, 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'> {
  items: readonly Item[]
  renderItem: (item: Item) => ReactElement
  empty: EmptyStateProps
  onRefresh: () => unknown
}

/** A virtualised list of cards, for a `<Screen scroll={false}>`. */
const List = <Item extends { id: string }>({ items, renderItem, empty, onRefresh, ...list }: ListProps<Item>): ReactElement => (
  <FlatList
    data={items}
    keyExtractor={(item) => item.id}
    renderItem={({ item }) => renderItem(item)}
    ListEmptyComponent={<EmptyState {...empty} />}
    refreshControl={usePullToRefresh(onRefresh)}
    onEndReachedThreshold={1}
    contentContainerStyle={styles.content}
    {...list}
  />
)

const styles = StyleSheet.create({
  content: { ...layout.column, flexGrow: 1, gap: space.sm, padding: space.md },
})

export default List
