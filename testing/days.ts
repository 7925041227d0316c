import { addDays } from '@rental/rules'
import { START } from './server'
import { jakarta } from './world'

/** Days count from the one on which every test server starts, a Wednesday. */
export const day = (offset) => addDays(START.slice(0, 10), offset)

export const at = (offset, time = '10:00') => jakarta(`${day(offset)} ${time}`)
