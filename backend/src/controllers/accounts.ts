import { saveDevice } from '../models/sessions'
import { readProfile, savePreferences } from '../models/users'
import type { Controller } from '../routes/route'

export const readMe: Controller<'readMe'> = ({ db, user }) => readProfile(db, user.id)

export const updateMe: Controller<'updateMe'> = async ({ db, user, body }) => {
  await savePreferences(db, user.id, body())
  return readProfile(db, user.id)
}

export const addDevice: Controller<'addDevice'> = ({ db, user, body }) => saveDevice(db, user.sessionId, body().token, Date.now())
