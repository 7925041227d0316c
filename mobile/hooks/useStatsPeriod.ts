import { statsPeriod } from '@rental/contract'
import { type Comparison, COMPARISONS, type DayRange } from '@rental/rules'
import { useState } from 'react'
import { useToday } from '@/hooks/useNow'
import { choiceOf, daysOf, type PeriodChoice, type PeriodParams, usualComparison } from '@/utils/periods'

export interface StatsPeriod {
  choice: PeriodChoice
  days: DayRange
  comparison: Comparison
  choose: (choice: PeriodChoice) => void
  compareWith: (comparison: Comparison) => void
}

/** The period that a screen of Statistics shows, and what it is compared with: 30 days at first. */
export const useStatsPeriod = (initial: PeriodParams = {}): StatsPeriod => {
  const today = useToday()
  const [picked, setPicked] = useState(COMPARISONS.find((comparison) => comparison === initial.compare))
  const [choice, setChoice] = useState<PeriodChoice>(() => {
    const range = statsPeriod.safeParse(initial).data
    return range ? choiceOf(range, picked, today) : { kind: 'month' }
  })
  return {
    choice,
    days: daysOf(choice, today),
    comparison: picked ?? usualComparison(choice, today),
    compareWith: setPicked,
    choose: (next) => {
      setChoice(next)
      // The year before suits any period. The other two suit the period for which they were picked.
      setPicked(picked === 'year' ? picked : undefined)
    },
  }
}
