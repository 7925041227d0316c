import { createNavigationContainerRef, type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { BlockReason } from '@rental/contract'
import type { Day } from '@rental/rules'
import { Platform } from 'react-native'
import type { BookingFilter } from '@/services/bookingLists'
import type { CalendarView } from '@/utils/calendar'

/** What a new direct booking's form starts from. `startAt` is an ISO instant, and comes before `date`. */
export interface DirectBookingStart {
  carId?: string
  unitId?: string
  date?: Day
  startAt?: string
  /** Its length; one day unless given. */
  days?: number
}
import type { PeriodParams } from '@/utils/periods'

export type StatisticsTopic = 'money' | 'plates' | 'usage' | 'missed'

export type TabParams = {
  Home: undefined
  Fleet: undefined
  Bookings: undefined
  Chats: undefined
  Statistics: undefined
}

export type ScreenParams = {
  SignIn: undefined
  Starting: undefined
  BusinessSetup: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  BookingDetail: { id: string }
  BookingList: { title: string, subtitle?: string, filter: BookingFilter }
  DirectBooking: DirectBookingStart | undefined
  RenterProfile: { id: string }
  CarDetail: { id: string }
  /** Without an id it adds a car. */
  CarForm: { id?: string } | undefined
  Allotment: { carId: string, date?: Day, view?: CalendarView }
  /** `dates` chooses just those days. The view decides what the editor offers first. */
  EditDays: { carId: string, date?: Day, dates?: Day[], view?: CalendarView }
  /** With `blockId` it edits that block. */
  BlockUnit: { carId: string, date?: Day, unitId?: string, reason?: BlockReason, blockId?: string }
  /** Without `carId` it shows the whole fleet. */
  UnitTimeline: { carId?: string, unitId?: string, date?: Day } | undefined
  FleetOverview: { date?: Day, view?: CalendarView } | undefined
  EditFleet: { date?: Day, view?: CalendarView } | undefined
  CarStatistics: PeriodParams & { carId: string }
  StatisticsTopic: PeriodParams & { topic: StatisticsTopic, carId?: string }
  StatisticsAhead: { carId?: string } | undefined
  ChatThread: { id: string }
  Settings: undefined
  BusinessProfile: undefined
  SellingRules: undefined
  Staff: undefined
}

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface merges with the library's
    interface RootParamList extends ScreenParams {}
  }
}

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<ScreenParams>()

type Screens = NonNullable<LinkingOptions<ScreenParams>['config']>['screens']

const linksTo = (screens: Screens, initialRouteName?: keyof ScreenParams): LinkingOptions<ScreenParams> => ({
  prefixes: ['carrentalowner://'],
  config: { path: Platform.OS === 'web' ? 'app' : undefined, initialRouteName, screens },
})

export const signInLinks = linksTo({ SignIn: 'sign-in' })

export const setupLinks = linksTo({ BusinessSetup: 'setup' })

export const memberLinks = linksTo({
  Tabs: { screens: { Home: '', Fleet: 'fleet', Bookings: 'bookings', Chats: 'chats', Statistics: 'statistics' } },
  BookingDetail: 'bookings/:id',
  BookingList: {
    path: 'booking-list',
    parse: { filter: JSON.parse },
    stringify: { filter: (filter) => JSON.stringify(filter) },
  },
  DirectBooking: { path: 'new-booking', parse: { days: Number } },
  RenterProfile: 'renters/:id',
  CarDetail: 'cars/:id',
  CarForm: 'car-form/:id?',
  Allotment: 'cars/:carId/allotment',
  EditDays: { path: 'cars/:carId/allotment/edit', parse: { dates: (dates: string) => dates.split(',') } },
  BlockUnit: 'cars/:carId/block',
  UnitTimeline: { path: 'fleet/timeline', alias: ['cars/:carId/timeline'] },
  FleetOverview: 'fleet/overview',
  EditFleet: 'fleet/edit',
  CarStatistics: 'cars/:carId/statistics',
  StatisticsAhead: 'statistics/ahead',
  StatisticsTopic: 'statistics/:topic',
  ChatThread: 'chats/:id',
  Settings: 'settings',
  BusinessProfile: 'settings/business',
  SellingRules: 'settings/selling',
  Staff: 'settings/staff',
}, 'Tabs')
