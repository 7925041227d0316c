import { StackActions, useNavigation } from '@react-navigation/native'
import type { ShownObstacles } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { layout, sizes, space, tones } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** The banner may stand over a screen's buttons, where it must leave room for the rest. */
const MOST_NAMED = 2

interface ObstaclesProps {
  tone: 'warning' | 'danger'
  title?: string
  message?: string
  carId: string
  obstacles: Partial<ShownObstacles>
  /** Other ways on. */
  children?: ReactNode
}

/** What keeps a booking from a unit. Each part leads to where it can be changed. */
const Obstacles = ({ tone, title, message, carId, obstacles, children }: ObstaclesProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const { isOwner } = useSession()
  const { days = [], bookings = [], changeovers: [changeover] = [] } = obstacles
  const ink = { color: tones[tone].text }
  const variant = tone === 'danger' ? 'dangerOutline' : 'secondary'

  if (changeover) {
    const backAt = t('bookings.stock.backAt', { plate: changeover.plate, time: format.time(changeover.back_at) })
    return (
      <Banner tone={tone} title={title} message={backAt}>
        {isOwner
          ? (
              <Button
                small
                variant={variant}
                label={t('bookings.stock.setTurnaround')}
                onPress={() => navigation.navigate('SellingRules')}
              />
            )
          : <Text style={ink}>{t('bookings.stock.ownerSetsTurnaround')}</Text>}
        {children}
      </Banner>
    )
  }

  const fullDays = days.length > 0 ? t('bookings.accept.fullDays', { count: days.length }) : undefined
  return (
    <Banner tone={tone} title={title} message={message ?? fullDays}>
      {days.length > 0 && (
        <FlatList
          horizontal
          data={days}
          keyExtractor={(date) => date}
          contentContainerStyle={styles.days}
          renderItem={({ item: date }) => (
            <Button
              small
              variant={variant}
              label={format.day(date)}
              onPress={() => navigation.navigate('Allotment', { carId, date })}
            />
          )}
        />
      )}
      {bookings.slice(0, MOST_NAMED).map(({ id, renter_name, plate, start_at, end_at }) => (
        <Touchable
          key={id}
          onPress={() => navigation.dispatch(StackActions.push('BookingDetail', { id }))}
          style={styles.booking}
        >
          <View style={layout.fill}>
            <Text variant="label" numberOfLines={1} style={ink}>
              {[renter_name, plate].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" style={ink}>{format.span(start_at, end_at)}</Text>
          </View>
          <Icon name="chevron-right" size={20} color={ink.color} />
        </Touchable>
      ))}
      {bookings.length > MOST_NAMED && (
        <Text variant="caption" style={ink}>
          {t('bookings.stock.andMore', { count: bookings.length - MOST_NAMED })}
        </Text>
      )}
      {children}
    </Banner>
  )
}

const styles = StyleSheet.create({
  days: { gap: space.xs },
  booking: { ...layout.row, gap: space.xs, minHeight: sizes.touch },
})

export default Obstacles
