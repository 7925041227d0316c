import { useNavigation } from '@react-navigation/native'
import { isWithdrawn, type RenterProfile } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import StateChip from '@/components/base/StateChip'
import RatingDialog from '@/components/renter/RatingDialog'
import { colors } from '@/config/theme'
import { carName } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const RentalCard = ({ rental }: { rental: RenterProfile['rentals'][number] }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const [rating, setRating] = useState(false)
  const { id, state, review } = rental
  const canBeRated = state === 'returned' && rental.source === 'marketplace'
  const chip = <StateChip state={isWithdrawn(rental) ? 'withdrawn' : state} />
  const days = { from: format.dayOf(rental.start_at), to: format.dayOf(rental.end_at) }
  const facts = [format.dayRange(days), format.money(rental.total)]
  const summary = [carName(rental.car), ...facts].join(' · ')
  const star = <Icon name="star" color={colors.brand} />
  const open = (): void => navigation.navigate('BookingDetail', { id })
  return (
    <>
      <Card rows testID={`rental-${id}`}>
        <Row title={carName(rental.car)} subtitle={facts.join('\n')} right={chip} onPress={open} />
        {review
          ? <Row left={star} title={t('renter.stars', { count: review.rating })} subtitle={review.note ?? undefined} />
          : canBeRated && <Row writes icon="star-outline" title={t('renter.rate')} onPress={() => setRating(true)} />}
      </Card>
      {rating && !review && <RatingDialog bookingId={id} summary={summary} onClose={() => setRating(false)} />}
    </>
  )
}

export default RentalCard
