import { useNavigation } from '@react-navigation/native'
import type { Booking, Home } from '@rental/contract'
import { endOfDay } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import type { EmptyStateProps } from '@/components/base/EmptyState'
import Icon from '@/components/base/Icon'
import List from '@/components/base/List'
import Text from '@/components/base/Text'
import BusinessStatusBanner from '@/components/business/BusinessStatusBanner'
import HomeCard from '@/components/home/HomeCard'
import HomeFigures from '@/components/home/HomeFigures'
import SectionFilter from '@/components/home/SectionFilter'
import { type HomeSection, homeSections } from '@/components/home/sections'
import { colors, layout, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import type { RestOfHome } from '@/hooks/useHome'
import { useLatestPassed, useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readHasCars } from '@/services/cars'
import { bookingsOnHome } from '@/services/home'
import { turningPoints } from '@/utils/bookingStanding'

/** About what fits on the screen; with more, the counts above the list are needed. */
const CARDS_IN_VIEW = 3

interface Line {
  id: string
  section: HomeSection
  shows: 'heading' | 'more' | Booking
}

const linesOf = (section: HomeSection): Line[] => [
  { id: section.key, section, shows: 'heading' },
  ...section.bookings.map((booking) => ({ id: booking.id, section, shows: booking })),
  ...section.more > 0 ? [{ id: `${section.key}-more`, section, shows: 'more' as const }] : [],
]

interface HomeListProps {
  home: Home
  rest: RestOfHome
  onRefresh: () => unknown
}

const HomeList = ({ home, rest, onRefresh }: HomeListProps): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const endOfToday = endOfDay(useToday(), useSession().business.time_zone)
  const sections = homeSections(home, useLatestPassed(bookingsOnHome(home).flatMap(turningPoints)), endOfToday)
  const hasNoCars = useRead(readHasCars(), { enabled: sections.length === 0 }).data === false
  const filterable = sections.length > 1 && sections.flatMap(({ bookings }) => bookings).length > CARDS_IN_VIEW
  const [only, setOnly] = useState<HomeSection['key']>()
  if (only && !(filterable && sections.some(({ key }) => key === only))) {
    setOnly(undefined)
  }

  const lines = sections.filter(({ key }) => !only || key === only).flatMap(linesOf)

  const renderLine = ({ section: { key, icon, alarming, count, more }, shows }: Line): ReactElement => {
    if (shows === 'heading') {
      return (
        <View style={styles.heading}>
          <Icon name={icon} size={20} color={alarming ? colors.error : colors.muted} />
          <Text variant="title" role="heading" color={alarming ? 'error' : 'text'} style={layout.fill}>
            {t(`bookings.home.sections.${key}`)}
          </Text>
          <Text variant="label" color="muted">{count}</Text>
        </View>
      )
    }
    if (shows === 'more') {
      const label = rest.failed ? t('common.moreFailed') : t('common.showMore', { count: more })
      return <Button small writes variant="secondary" label={label} busy={rest.busy} onPress={rest.show} />
    }
    return <HomeCard booking={shows} isTomorrow={key === 'tomorrow'} />
  }

  const empty: EmptyStateProps = hasNoCars
    ? {
        icon: 'directions-car',
        title: t('bookings.home.noCarsTitle'),
        message: t('bookings.home.noCarsMessage'),
        action: {
          label: t('bookings.home.openFleet'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Fleet' }),
        },
      }
    : { icon: 'task-alt', title: t('bookings.home.quietTitle'), message: t('bookings.home.quietMessage') }

  const header = (
    <View style={styles.header}>
      <BusinessStatusBanner />
      <HomeFigures home={home} />
      {filterable && <SectionFilter sections={sections} value={only} onChange={setOnly} />}
    </View>
  )
  return <List items={lines} renderItem={renderLine} ListHeaderComponent={header} empty={empty} onRefresh={onRefresh} />
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  heading: { ...layout.row, gap: 7, paddingTop: space.sm },
})

export default HomeList
