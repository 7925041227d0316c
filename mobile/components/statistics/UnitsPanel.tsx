import type { ReactElement } from 'react'
import Section from '@/components/base/Section'
import Note from '@/components/statistics/Note'
import RankCard from '@/components/statistics/RankCard'
import RankRow from '@/components/statistics/RankRow'
import { useReport } from '@/hooks/useReport'

const UnitsPanel = (): ReactElement => {
  const { t, format, counted, stats: { units }, openReturned } = useReport()
  const most = units[0]?.earnings || 1
  return (
    <Section title={t('statistics.cars.units')}>
      {units.length === 0
        ? <Note icon="directions-car" text={t('statistics.cars.noUnits')} />
        : (
            <RankCard
              items={units}
              first={10}
              renderItem={(unit) => (
                <RankRow
                  key={unit.car_unit_id}
                  title={unit.plate}
                  value={format.money(unit.earnings)}
                  share={unit.earnings / most}
                  detail={[
                    counted('statistics.rentals', unit.rentals), counted('statistics.cars.daysBooked', unit.booked_days), counted('statistics.cars.kilometres', unit.kilometres),
                  ].join(' · ')}
                  onPress={unit.rentals > 0 ? () => openReturned({ unit }) : undefined}
                />
              )}
            />
          )}
    </Section>
  )
}

export default UnitsPanel
