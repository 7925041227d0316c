import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, radius, sizes, space } from '@/config/theme'
import { useCars } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { SearchFilters } from '@/services/bookingLists'
import { distinctCarName } from '@/utils/cars'

interface ActiveFiltersProps {
  filters: SearchFilters
  onChange: (filters: SearchFilters) => void
}

/** What a search covers. A tap on a filter removes it. */
const ActiveFilters = ({ filters, onChange }: ActiveFiltersProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { data: cars = [] } = useCars()
  const car = cars.find(({ id }) => id === filters.carId)
  const labels = Object.entries({
    dates: filters.dates && format.dayRange(filters.dates),
    source: filters.source && t(`search.sources.${filters.source}`),
    carId: filters.carId && (car ? distinctCarName(car, cars) : t('search.model')),
  })
  if (labels.every(([, label]) => !label)) {
    return <Text variant="caption" color="muted">{t('search.scope')}</Text>
  }
  return (
    <View style={styles.chips}>
      {labels.map(([name, label]) => label && (
        <Touchable
          key={name}
          aria-label={t('search.remove', { filter: label })}
          onPress={() => onChange({ ...filters, [name]: undefined })}
          style={styles.area}
        >
          <View style={styles.chip}>
            <Text variant="label" color="link" numberOfLines={1} style={styles.label}>{label}</Text>
            <Icon name="close" size={16} color={colors.link} />
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { ...layout.wrap, rowGap: 0, marginVertical: -space.xs },
  area: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...layout.row,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  label: { flexShrink: 1 },
})

export default ActiveFilters
