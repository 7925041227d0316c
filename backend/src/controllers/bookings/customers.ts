import { customersMatching, findCustomer, saveCustomer } from '../../models/bookings/customers'
import { withBusinessLock } from '../../models/scope'
import { found } from '../../utils/errors'
import type { Controller } from '../controller'

export const suggestCustomers: Controller<'suggestCustomers'> = async ({ scope, query }) =>
  ({ items: await customersMatching(scope, query().q) })

/** Under a lock, since the stored keys are made of both the field that changes and the one that stays. */
export const updateCustomer: Controller<'updateCustomer'> = ({ scope, params, body }) =>
  withBusinessLock(scope, async (locked) => {
    const customer = found(await findCustomer(locked, params.id))
    return saveCustomer(locked, customer.id, { ...customer, ...body() })
  })
