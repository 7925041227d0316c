import { useNavigation } from '@react-navigation/native'
import type { Car } from '@rental/contract'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import CarPhoto from '@/components/base/CarPhoto'
import Text from '@/components/base/Text'
import { CarOffer, CarTags } from '@/components/fleet/CarFacts'
import { layout, space } from '@/config/theme'
import { carName } from '@/hooks/useCars'

const CarCard = ({ car }: { car: Car }): ReactElement => {
  const navigation = useNavigation()
  return (
    <Card onPress={() => navigation.navigate('CarDetail', { id: car.id })}>
      <View style={styles.top}>
        <CarPhoto url={car.photos[0]} width={112} height={84} />
        <View style={styles.about}>
          <Text variant="title" numberOfLines={2}>{carName(car)}</Text>
          <CarTags car={car} />
        </View>
      </View>
      <CarOffer car={car} />
    </Card>
  )
}

const styles = StyleSheet.create({
  top: { ...layout.row, alignItems: 'flex-start', gap: space.md },
  about: { flex: 1, gap: space.xs },
})

export default memo(CarCard)
