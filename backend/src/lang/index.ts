import { en } from './en'
import { id } from './id'

export const mails = { en, id }
