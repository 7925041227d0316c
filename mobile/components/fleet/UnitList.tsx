import type { Car, Unit } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import UnitDialog from '@/components/fleet/UnitDialog'
import ShortList from '@/components/form/ShortList'
import { layout } from '@/config/theme'
import { liveUnits } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import { useTwinNote } from '@/hooks/useTwinNote'
import { plateMatches } from '@/utils/carSearch'

const unitMatches = ({ plate }: Unit, search: string): boolean => plateMatches(plate, search)

const UnitList = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const [open, setOpen] = useState<{ unit?: Unit } | null>(null)
  const kept = liveUnits(car)
  const hasTwins = kept.some((unit) => unit.twin)
  const twinNote = useTwinNote({ enabled: hasTwins })
  const retired = car.units.filter((unit) => unit.status === 'retired')
  const addButton = (
    <Button small writes variant="secondary" icon="add" label={t('fleet.units.add')} onPress={() => setOpen({})} />
  )

  return (
    <Section title={t('fleet.units.title')} right={addButton}>
      {hasTwins && <Banner tone="warning" title={t('fleet.twins.title')} message={t('fleet.twins.message')} />}
      {kept.length === 0 ? <Text color="muted">{t('fleet.units.none')}</Text> : (
        <ShortList items={kept} matches={unitMatches} isKept={({ twin }) => twin === true}>
          {(shown) => (
            <Card rows>
              {shown.map((unit) => (
                <Row
                  key={unit.id}
                  title={unit.plate}
                  icon={unit.twin && 'warning-amber'}
                  subtitle={unit.twin && twinNote(unit.id)}
                  onPress={() => setOpen({ unit })}
                  right={(
                    <View style={layout.row}>
                      {unit.status === 'maintenance'
                        ? <Tag tone="warning" icon="build" label={t('fleet.units.maintenance')} />
                        : <Tag label={t('fleet.units.available')} />}
                      <Icon name="more-vert" />
                    </View>
                  )}
                />
              ))}
            </Card>
          )}
        </ShortList>
      )}
      {retired.length > 0 && (
        <Text variant="caption" color="muted">
          {t('fleet.units.retiredPlates', { plates: retired.map((unit) => unit.plate).join(', ') })}
        </Text>
      )}
      {open && <UnitDialog carId={car.id} unit={open.unit} onClose={() => setOpen(null)} />}
    </Section>
  )
}

export default UnitList
