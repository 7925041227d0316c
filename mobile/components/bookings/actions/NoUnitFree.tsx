import { useNavigation } from '@react-navigation/native'
import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import { space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const NoUnitFree = ({ carId, fullDays }: { carId: string, fullDays: Day[] }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  return (
    <Banner tone="danger" title={t('errors.no_unit_free')} message={fullDays.length > 0 ? t('bookings.accept.fullDays', { count: fullDays.length }) : t('bookings.stock.noSingleUnit')}>
      <FlatList
        horizontal
        data={fullDays}
        keyExtractor={(date) => date}
        contentContainerStyle={styles.days}
        renderItem={({ item: date }) => <Button small variant="dangerOutline" label={format.day(date)} onPress={() => navigation.navigate('Allotment', { carId, date })} />}
      />
    </Banner>
  )
}

const styles = StyleSheet.create({
  days: { gap: space.xs },
})

export default NoUnitFree
