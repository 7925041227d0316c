import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon, { type IconName } from '@/components/base/Icon'
import { colors, fonts, sizes } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { TabParams } from '@/navigation/routes'
import BookingsScreen from '@/screens/BookingsScreen'
import ChatsScreen from '@/screens/ChatsScreen'
import FleetScreen from '@/screens/FleetScreen'
import HomeScreen from '@/screens/HomeScreen'
import StatisticsScreen from '@/screens/StatisticsScreen'
import { readUnreadChats } from '@/services/chat'

const Tab = createBottomTabNavigator<TabParams>()

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Fleet: 'directions-car',
  Bookings: 'event-note',
  Chats: 'chat',
  Statistics: 'bar-chart',
}

const Tabs = (): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const { bottom } = useSafeAreaInsets()
  const unread = useRead(readUnreadChats()).data?.count ?? 0
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} color={color} />,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: sizes.control + 3 + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Fleet" component={FleetScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={unread > 0
          ? {
              tabBarBadge: unread > 99 ? '99+' : unread,
              tabBarAccessibilityLabel: t('tabs.unread', { tab: t('tabs.Chats'), count: unread }),
            }
          : {}}
      />
      {isOwner && <Tab.Screen name="Statistics" component={StatisticsScreen} />}
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 11 },
})

export default Tabs
