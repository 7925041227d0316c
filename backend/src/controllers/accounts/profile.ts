import { saveDevice } from '../../models/accounts/sessions'
import { readProfile, savePreferences } from '../../models/accounts/users'
import type { Controller } from '../controller'

export const readMe: Controller<'readMe'> = ({ db, user }) => readProfile(db, user.id)

export const updateMe: Controller<'updateMe'> = async ({ db, user, body }) => {
  await savePreferences(db, user.id, body())
  return readProfile(db, user.id)
}

export const addDevice: Controller<'addDevice'> = ({ db, user, body }) =>
  saveDevice(db, user.sessionId, body().token, Date.now())
