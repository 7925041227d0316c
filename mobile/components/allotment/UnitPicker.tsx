import type { Unit } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChips from '@/components/base/ChoiceChips'
import Text from '@/components/base/Text'
import FieldNote from '@/components/form/FieldNote'
import TextField from '@/components/form/TextField'
import { space } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { plateMatches } from '@/utils/carSearch'

const SHOWN = 6

interface UnitPickerProps {
  units: Unit[]
  value: string
  onPick: (unitId: string) => void
  error?: string
}

/** A few plates to tap; among many, a search brings the right one up. The chosen one always stays in sight. */
const UnitPicker = ({ units, value, onPick, error }: UnitPickerProps): ReactElement => {
  const t = useT()
  const [search, setSearch] = useState('')
  const matches = units.filter((unit) => plateMatches(unit.plate, search))
  const first = matches.slice(0, SHOWN)
  const shown = units.filter((unit) => unit.id === value || first.includes(unit))
  const unlisted = matches.filter((unit) => !shown.includes(unit)).length
  return (
    <View>
      {units.length > SHOWN
        ? (
            <TextField
              label={t('allotment.block.findUnit')}
              value={search}
              onChangeText={setSearch}
              autoCapitalize="characters"
              autoCorrect={false}
              style={styles.search}
            />
          )
        : <Text color="muted">{t('allotment.block.unit')}</Text>}
      <ChoiceChips
        label={t('allotment.block.unit')}
        options={shown.map(({ id, plate }) => ({ value: id, label: plate }))}
        value={value}
        onPick={onPick}
      />
      <FieldNote
        error={error}
        helper={matches.length === 0
          ? t('allotment.block.noMatch')
          : unlisted > 0 ? t('allotment.more', { count: unlisted }) : undefined}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  search: { marginBottom: space.xs },
})

export default UnitPicker
