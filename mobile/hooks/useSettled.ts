import debounce from 'lodash.debounce'
import { useEffect, useState } from 'react'

const PAUSE_MS = 250

/** The value as it was when it last stood still, so that a search waits for a pause in the typing. */
export const useSettled = (value: string): string => {
  const [settled, setSettled] = useState(value)
  const [settleSoon] = useState(() => debounce(setSettled, PAUSE_MS))
  useEffect(() => {
    settleSoon(value)
    return settleSoon.cancel
  }, [settleSoon, value])
  return settled
}
