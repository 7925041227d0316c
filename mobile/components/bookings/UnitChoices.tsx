import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import Warnings from '@/components/bookings/Warnings'
import ShortList from '@/components/form/ShortList'
import { colors, layout, sizes, space } from '@/config/theme'
import { carName } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import { useUnitWarnings } from '@/hooks/useUnitWarnings'
import { nameMatches, plateMatches } from '@/utils/carSearch'
import type { Placement } from '@/utils/placements'

interface UnitChoicesProps {
  booking: Pick<Booking, 'start_at' | 'requested_car_model_id'>
  /** Best first. */
  placements: Placement[]
  value: Placement
  onPick: (placement: Placement) => void
}

const placementMatches = ({ unit, substitute }: Placement, search: string): boolean =>
  plateMatches(unit.plate, search) || (substitute !== undefined && nameMatches(substitute, search))

const UnitChoices = ({ booking, placements, value, onPick }: UnitChoicesProps): ReactElement => {
  const t = useT()
  const warningsOf = useUnitWarnings(booking)

  const tagOf = ({ substitute }: Placement, isFirst: boolean): ReactElement | false => {
    if (!substitute) {
      return isFirst && placements.length > 1 && <Tag tone="success" label={t('bookings.unit.best')} />
    }
    if (substitute.car_model_id === booking.requested_car_model_id) {
      return <Tag tone="info" label={t('bookings.unit.asRequested')} />
    }
    return substitute.upgrade
      ? <Tag tone="info" label={t('bookings.unit.upgrade')} />
      : <Tag tone="warning" label={t('bookings.unit.lesser')} />
  }

  const choiceOf = (placement: Placement): ReactElement => {
    const { key, unit, moves, substitute } = placement
    const checked = key === value.key
    return (
      <Touchable
        key={key}
        role="radio"
        aria-checked={checked}
        onPress={() => onPick(placement)}
        style={[styles.choice, checked && styles.checked]}
      >
        <Icon
          name={checked ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={checked ? colors.primary : colors.muted}
        />
        <View style={layout.fill}>
          <View style={styles.plate}>
            <Text variant="title">{unit.plate}</Text>
            {tagOf(placement, placement === placements[0])}
          </View>
          {substitute && <Text variant="caption">{carName(substitute)}</Text>}
          {moves.length > 0 && (
            <Text variant="caption">{t('bookings.unit.afterMoves', { count: moves.length })}</Text>
          )}
          <Warnings lines={warningsOf(unit)} />
        </View>
      </Touchable>
    )
  }

  return (
    <ShortList items={placements} matches={placementMatches} isKept={({ key }) => key === value.key}>
      {(shown) => (
        <View role="radiogroup" aria-label={t('bookings.unit.chooseTitle')}>
          <Card rows>{shown.map(choiceOf)}</Card>
        </View>
      )}
    </ShortList>
  )
}

const styles = StyleSheet.create({
  choice: { ...layout.row, minHeight: sizes.touch + space.xs, paddingHorizontal: space.sm, paddingVertical: 7 },
  plate: { ...layout.wrap, justifyContent: 'space-between' },
  checked: { backgroundColor: colors.tint },
})

export default UnitChoices
