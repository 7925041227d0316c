import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Avatar from '@/components/base/Avatar'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import Row from '@/components/base/Row'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import RenterBadges from '@/components/renter/RenterBadges'
import { colors, layout, space } from '@/config/theme'
import type { ShownBooking } from '@/hooks/useBooking'
import { useDial } from '@/hooks/useDial'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const RenterCard = ({ booking }: { booking: ShownBooking }): ReactElement => {
  const { renter, conversation_id, state, review, renter_note } = booking
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const dial = useDial()
  const { display_name: name, phone, completed_count: completed, cancel_count: cancelled, avg_rating: rating } = renter
  // The marketplace's record of a renter. A customer of the business's own has none, and gets no rating.
  const direct = booking.source === 'direct'
  const known = !direct && completed !== undefined && cancelled !== undefined
  const openProfile = (): void => navigation.navigate('RenterProfile', { id: renter.id })
  return (
    <Card rows>
      <View style={styles.body}>
        <View style={styles.top}>
          <Touchable testID="renter-link" onPress={openProfile} style={styles.person}>
            <Avatar name={name} url={renter.photo_url} />
            <View style={layout.fill}>
              <View style={styles.top}>
                <Text variant="title" numberOfLines={1} style={styles.name}>{name}</Text>
                <Icon name="chevron-right" size={20} />
              </View>
              {direct && <Text color="muted">{phone ?? t('bookings.renter.own')}</Text>}
              {known && (
                <Text color="muted">
                  {t('bookings.renter.counts', {
                    completed: format.number(completed),
                    cancelled: format.number(cancelled),
                  })}
                </Text>
              )}
            </View>
          </Touchable>
          {conversation_id && (
            <IconButton
              icon="chat"
              color={colors.primary}
              label={t('bookings.renter.chat', { name })}
              onPress={() => navigation.navigate('ChatThread', { id: conversation_id })}
            />
          )}
          {direct && phone && (
            <IconButton
              icon="call"
              color={colors.primary}
              label={t('bookings.renter.call', { name })}
              onPress={() => dial(phone)}
            />
          )}
        </View>
        {known && (
          <View style={layout.wrap}>
            <RenterBadges brief renter={renter} />
            {typeof rating === 'number' && <Tag icon="star" label={format.number(rating, 1)} />}
          </View>
        )}
      </View>
      {renter_note && (
        <View style={styles.note}>
          <Text variant="caption" color="muted">{t('bookings.detail.note')}</Text>
          <Text selectable>{renter_note}</Text>
        </View>
      )}
      {state === 'returned' && known && (
        <Row
          icon={review ? 'star' : 'star-outline'}
          title={review ? t('bookings.renter.rated', { rating: review.rating }) : t('bookings.renter.rate')}
          onPress={openProfile}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  note: { paddingHorizontal: space.md, paddingVertical: space.sm },
  top: { flexDirection: 'row', alignItems: 'center' },
  person: { ...layout.row, flex: 1 },
  name: { flexShrink: 1 },
})

export default RenterCard
