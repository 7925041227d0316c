import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { type ReactElement, type ReactNode, useContext, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Header, { type HeaderProps } from '@/components/base/Header'
import OfflineBar, { UpdatedAtContext } from '@/components/base/OfflineBar'
import { colors, layout, space } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

interface ScreenProps extends HeaderProps {
  children?: ReactNode
  /** Pinned under the header, such as segments. */
  top?: ReactNode
  /** Pinned at the bottom, above the keyboard: the main actions and their `SaveError`. */
  footer?: ReactNode
  /** False where the content scrolls by itself, as a list does. It then has no padding. */
  scroll?: boolean
  /** More room between the field in focus and the keyboard, for what appears under it. */
  roomUnderField?: number
  /** Pull to refresh. */
  onRefresh?: () => unknown
}

/** The frame of every screen. Tab screens get the gear, and the others a back button. */
const Screen = (
  { children, top, footer, scroll = true, roomUnderField = 0, onRefresh, ...header }: ScreenProps,
): ReactElement => {
  const online = useOnline()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const isTab = tabBarHeight !== undefined
  const insets = useSafeAreaInsets()
  const bottom = isTab ? 0 : insets.bottom
  const refreshControl = usePullToRefresh(onRefresh)
  const [updatedAt, setUpdatedAt] = useState<number>()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <View style={styles.page}>
      <Header {...header} isTab={isTab} />
      {!online && <OfflineBar updatedAt={updatedAt} />}
      {top ? <View style={styles.top}>{top}</View> : null}
      <UpdatedAtContext value={setUpdatedAt}>
        {scroll
          ? (
              <KeyboardAwareScrollView
                bottomOffset={(footer ? footerHeight : 0) + 2 * space.lg + roomUnderField}
                extraKeyboardSpace={footer ? -bottom : 0}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                style={layout.fill}
                contentContainerStyle={[styles.content, !footer && { paddingBottom: space.md + bottom }]}
              >
                {children}
              </KeyboardAwareScrollView>
            )
          : <View style={[styles.still, !footer && { paddingBottom: bottom }]}>{children}</View>}
      </UpdatedAtContext>
      {footer
        ? (
            <KeyboardStickyView
              offset={{ opened: tabBarHeight ?? bottom }}
              style={[styles.footerGround, { paddingBottom: bottom }]}
            >
              <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                {footer}
              </View>
            </KeyboardStickyView>
          )
        : null}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  top: { ...layout.column, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  content: { ...layout.column, flexGrow: 1, gap: space.md, padding: space.md },
  still: { ...layout.column, flex: 1 },
  footerGround: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { ...layout.column, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
})

export default Screen
