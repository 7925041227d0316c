import type { RenterProfile } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Avatar from '@/components/base/Avatar'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import RenterBadges from '@/components/renter/RenterBadges'
import { colors, layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const Figure = ({ value, label, starred }: { value: string, label: string, starred?: boolean }): ReactElement => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
    <View style={styles.value}>
      {starred && <Icon name="star" size={20} color={colors.brand} />}
      <Text variant="figure">{value}</Text>
    </View>
    <Text variant="caption" color="muted" align="center">{label}</Text>
  </View>
)

const RenterSummary = ({ renter }: { renter: RenterProfile }): ReactElement => {
  const t = useT()
  const format = useFormat()
  // Badges, cancellations and ratings are the marketplace's, which knows nothing of a customer.
  const isCustomer = renter.source === 'direct'
  const since = format.day(renter.member_since, 'D MMMM YYYY')
  const rating = renter.avg_rating === null
    ? { value: '–', label: t('renter.noRatings') }
    : { value: format.number(renter.avg_rating, 1), label: t('renter.ratings', { count: renter.rating_count }) }
  return (
    <Card rows>
      <View style={styles.person}>
        <View style={styles.identity}>
          <Avatar name={renter.display_name} url={renter.photo_url} size={72} />
          <View style={layout.fill}>
            <Text variant="heading" role="heading">{renter.display_name}</Text>
            <Text color="muted">{t(isCustomer ? 'renter.customer.since' : 'renter.memberSince', { date: since })}</Text>
          </View>
        </View>
        {!isCustomer && <View style={layout.wrap}><RenterBadges renter={renter} /></View>}
      </View>
      <View style={styles.figures}>
        <Figure value={format.number(renter.completed_count)} label={t('renter.completed')} />
        {!isCustomer && <Figure value={format.number(renter.cancel_count)} label={t('renter.cancelled')} />}
        {!isCustomer && <Figure {...rating} starred={renter.avg_rating !== null} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  person: { gap: space.md, padding: space.md },
  identity: { ...layout.row, gap: space.md },
  figures: { flexDirection: 'row', padding: space.md },
  figure: { flex: 1, alignItems: 'center' },
  value: { ...layout.row, gap: 2 },
})

export default RenterSummary
