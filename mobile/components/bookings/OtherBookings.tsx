import { StackActions, useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import Warnings from '@/components/bookings/Warnings'
import { layout, sizes, space, type Tone, tones } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const SHOWN_AT_FIRST = 2

interface OtherBookingsProps {
  title: string
  icon: IconName
  tone: Tone
  bookings: { id: string, renter_name: string, start_at: string, end_at: string, aside: string, warning?: string }[]
}

/** The bookings that an action would affect, each a link. */
const OtherBookings = ({ title, icon, tone, bookings }: OtherBookingsProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const [all, setAll] = useState(false)
  const shown = all || bookings.length <= SHOWN_AT_FIRST + 1 ? bookings : bookings.slice(0, SHOWN_AT_FIRST)
  const { background, text } = tones[tone]
  return (
    <Card rows>
      <View style={[styles.heading, { backgroundColor: background }]}>
        <Icon name={icon} size={18} color={text} />
        <Text variant="label" role="heading" style={[layout.fill, { color: text }]}>{title}</Text>
      </View>
      {shown.map(({ id, renter_name, start_at, end_at, aside, warning }) => (
        <Touchable
          key={id}
          onPress={() => navigation.dispatch(StackActions.push('BookingDetail', { id }))}
          style={styles.row}
        >
          <View style={layout.fill}>
            <View style={styles.line}>
              <Text variant="label" numberOfLines={1} style={styles.name}>{renter_name}</Text>
              <Text variant="label" style={styles.aside}>{aside}</Text>
            </View>
            <Text variant="caption" color="muted">{format.span(start_at, end_at)}</Text>
            <Warnings lines={warning ? [warning] : []} />
          </View>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      ))}
      {shown.length < bookings.length && (
        <Button
          small
          variant="text"
          label={t('bookings.stock.showMore', { count: bookings.length - shown.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { ...layout.row, gap: 7, paddingHorizontal: space.md, paddingVertical: 7 },
  row: {
    ...layout.row,
    gap: space.xs,
    minHeight: sizes.touch,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  name: { flexGrow: 1, flexBasis: 110, minWidth: 0 },
  aside: { flexShrink: 1 },
})

export default OtherBookings
