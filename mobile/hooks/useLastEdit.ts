import type { DayRange } from '@rental/rules'
import { useEffect } from 'react'
import { useStore } from '@/hooks/useStore'
import { createStore } from '@/utils/store'

export interface LastEdit extends DayRange {
  id: string
  /** Absent after an edit of the fleet. */
  carId?: string
}

export const lastEditStore = createStore<LastEdit | null>(null)

/** The edit just saved for this car, or for the fleet. Undo is offered until its screen is left. */
export const useLastEdit = (carId?: string): LastEdit | null => {
  const edit = useStore(lastEditStore)
  useEffect(() => () => {
    if (lastEditStore.get()?.carId === carId) {
      lastEditStore.set(null)
    }
  }, [carId])
  return edit?.carId === carId ? edit : null
}
