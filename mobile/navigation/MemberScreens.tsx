import type { ReactElement } from 'react'
import PushBanners from '@/components/chat/PushBanners'
import { useSession } from '@/context/SessionContext'
import { useLiveUpdates } from '@/hooks/useLiveUpdates'
import { useOfflineLists } from '@/hooks/useOfflineLists'
import Navigator, { Stack } from '@/navigation/Navigator'
import { memberLinks } from '@/navigation/routes'
import Tabs from '@/navigation/Tabs'
import AllotmentScreen from '@/screens/AllotmentScreen'
import BlockUnitScreen from '@/screens/BlockUnitScreen'
import BookingDetailScreen from '@/screens/BookingDetailScreen'
import BookingListScreen from '@/screens/BookingListScreen'
import BusinessProfileScreen from '@/screens/BusinessProfileScreen'
import CarDetailScreen from '@/screens/CarDetailScreen'
import CarFormScreen from '@/screens/CarFormScreen'
import CarStatisticsScreen from '@/screens/CarStatisticsScreen'
import ChatThreadScreen from '@/screens/ChatThreadScreen'
import DirectBookingScreen from '@/screens/DirectBookingScreen'
import EditDaysScreen from '@/screens/EditDaysScreen'
import EditFleetScreen from '@/screens/EditFleetScreen'
import FleetOverviewScreen from '@/screens/FleetOverviewScreen'
import RenterProfileScreen from '@/screens/RenterProfileScreen'
import SellingRulesScreen from '@/screens/SellingRulesScreen'
import SettingsScreen from '@/screens/SettingsScreen'
import StaffScreen from '@/screens/StaffScreen'
import StatisticsAheadScreen from '@/screens/StatisticsAheadScreen'
import StatisticsTopicScreen from '@/screens/StatisticsTopicScreen'
import UnitTimelineScreen from '@/screens/UnitTimelineScreen'

/** From iOS 26 on, a slide anywhere goes back, and would take the slide along a chart. The screen's edge still does. */
const WITH_CHARTS = { fullScreenGestureEnabled: false }

const MemberScreens = (): ReactElement => {
  const { isOwner } = useSession()
  useLiveUpdates()
  useOfflineLists()
  return (
    <Navigator links={memberLinks} overlay={<PushBanners />}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="BookingList" component={BookingListScreen} />
      <Stack.Screen name="DirectBooking" component={DirectBookingScreen} />
      <Stack.Screen name="RenterProfile" component={RenterProfileScreen} />
      <Stack.Screen name="CarDetail" component={CarDetailScreen} />
      <Stack.Screen name="CarForm" component={CarFormScreen} />
      <Stack.Screen name="Allotment" component={AllotmentScreen} />
      <Stack.Screen name="BlockUnit" component={BlockUnitScreen} />
      <Stack.Screen name="UnitTimeline" component={UnitTimelineScreen} />
      <Stack.Screen name="FleetOverview" component={FleetOverviewScreen} />
      <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SellingRules" component={SellingRulesScreen} />
      {isOwner && (
        <>
          <Stack.Screen name="EditDays" component={EditDaysScreen} />
          <Stack.Screen name="EditFleet" component={EditFleetScreen} />
          <Stack.Group screenOptions={WITH_CHARTS}>
            <Stack.Screen name="CarStatistics" component={CarStatisticsScreen} />
            <Stack.Screen name="StatisticsTopic" component={StatisticsTopicScreen} />
            <Stack.Screen name="StatisticsAhead" component={StatisticsAheadScreen} />
          </Stack.Group>
          <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
        </>
      )}
    </Navigator>
  )
}

export default MemberScreens
