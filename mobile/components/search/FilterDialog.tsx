import { bookingSourceSchema, type Car } from '@rental/contract'
import { type DayRange, earlierDay, laterDay, monthOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Card from '@/components/base/Card'
import ChoiceChips, { type Choice } from '@/components/base/ChoiceChips'
import Dialog from '@/components/base/Dialog'
import SwitchRow from '@/components/base/SwitchRow'
import Text from '@/components/base/Text'
import DayField from '@/components/form/DayField'
import ShortList from '@/components/form/ShortList'
import { useCars } from '@/hooks/useCars'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { SearchFilters } from '@/services/bookingLists'
import { distinctCarName } from '@/utils/cars'
import { carMatches } from '@/utils/carSearch'

const ANY = 'any'

interface FilterDialogProps {
  filters: SearchFilters
  onApply: (filters: SearchFilters) => void
  onClose: () => void
}

const FilterDialog = ({ filters, onApply, onClose }: FilterDialogProps): ReactElement => {
  const t = useT()
  const today = useToday()
  const { data: cars = [] } = useCars()
  const [draft, setDraft] = useState(filters)
  const { dates } = draft
  const setDates = (range?: DayRange): void => setDraft({ ...draft, dates: range })

  const sources = [ANY, ...bookingSourceSchema.options] as const
  const choiceOf = (car: Car): Choice<string> => ({ value: car.id, label: distinctCarName(car, cars) })
  const apply = { label: t('search.apply'), onPress: () => onApply(draft) }

  return (
    <Dialog title={t('search.filters')} action={apply} onClose={onClose}>
      <Card rows>
        <SwitchRow
          title={t('search.byDates')}
          value={dates !== undefined}
          onChange={(on) => setDates(on ? monthOf(today) : undefined)}
        />
      </Card>
      {dates && (
        <>
          <DayField
            label={t('search.from')}
            value={dates.from}
            onChange={(from) => setDates({ from, to: laterDay(from, dates.to) })}
          />
          <DayField
            label={t('search.to')}
            value={dates.to}
            onChange={(to) => setDates({ from: earlierDay(dates.from, to), to })}
          />
        </>
      )}
      <View>
        <Text color="muted">{t('search.source')}</Text>
        <ChoiceChips
          label={t('search.source')}
          options={sources.map((value) => ({ value, label: t(`search.sources.${value}`) }))}
          value={draft.source ?? ANY}
          onPick={(source) => setDraft({ ...draft, source: source === ANY ? undefined : source })}
        />
      </View>
      <View>
        <Text color="muted">{t('search.model')}</Text>
        <ShortList items={cars} matches={carMatches} isKept={({ id }) => id === draft.carId}>
          {(shown) => (
            <ChoiceChips
              label={t('search.model')}
              options={[{ value: ANY, label: t('search.anyModel') }, ...shown.map(choiceOf)]}
              value={draft.carId ?? ANY}
              onPick={(carId) => setDraft({ ...draft, carId: carId === ANY ? undefined : carId })}
            />
          )}
        </ShortList>
      </View>
    </Dialog>
  )
}

export default FilterDialog
