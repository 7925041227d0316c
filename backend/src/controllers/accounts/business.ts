import type { Business } from '@rental/contract'
import { DEFAULT_TIME_ZONE } from '@rental/rules'
import type { Settings } from '../../config/settings'
import { mapPage } from '../../database/paging'
import {
  type BusinessRow, findBusiness, insertBusiness, pageOfAllBusinesses, saveBusiness,
} from '../../models/accounts/businesses'
import { addOwner } from '../../models/accounts/members'
import { lockUser, readProfile } from '../../models/accounts/users'
import { inTransaction, scopeOf, withBusinessLock } from '../../models/scope'
import { hasEverHadCar } from '../../models/stock/cars'
import { ApiError, found, invalid } from '../../utils/errors'
import { iso } from '../../utils/time'
import type { Controller } from '../controller'

const toBusiness = ({ closed_at: _closedAt, ...business }: BusinessRow, settings: Settings): Business =>
  ({ ...business, currency: settings.CURRENCY, currency_decimals: settings.CURRENCY_DECIMALS })

export const readBusiness: Controller<'readBusiness'> = async ({ db, settings, user }) => {
  const { businessId, role } = found(user.membership)
  const business = toBusiness(found(await findBusiness({ db, businessId })), settings)
  return role === 'owner' ? business : { ...business, bank_name: undefined, account_no: undefined }
}

export const createBusiness: Controller<'createBusiness'> = ({
  db, settings, user, body,
}) => inTransaction(db, async (trx) => {
  const fields = body()
  const owner = await lockUser(trx, user.id)
  if (owner.closed_at) {
    throw new ApiError('unauthorized')
  }
  if ((await readProfile(trx, user.id)).business_id) {
    throw invalid('name', 'business_exists')
  }
  const business = await insertBusiness(trx, {
    time_zone: DEFAULT_TIME_ZONE,
    ...fields,
    status: 'pending_review',
    created_at: iso(Date.now()),
  })
  await addOwner(scopeOf(trx, { businessId: business.id, zone: business.time_zone }), owner)
  return toBusiness(business, settings)
})

export const updateBusiness: Controller<'updateBusiness'> = async ({ scope, settings, broadcast, body }) => {
  const changes = body()
  const business = await withBusinessLock(scope, async (locked) => {
    if (changes.time_zone && changes.time_zone !== locked.clock.zone && await hasEverHadCar(locked)) {
      throw invalid('time_zone', 'time_zone_fixed')
    }
    return saveBusiness(locked, changes)
  })
  broadcast.businessChanged(business.id)
  return toBusiness(business, settings)
}

export const adminListBusinesses: Controller<'adminListBusinesses'> = async ({ db, settings, query }) =>
  mapPage(await pageOfAllBusinesses(db, query()), (business) => toBusiness(business, settings))

export const adminSetBusinessStatus: Controller<'adminSetBusinessStatus'> = async ({
  db, settings, broadcast, params, body,
}) => {
  const target = { db, businessId: params.id }
  found(await findBusiness(target))
  const business = await saveBusiness(target, body())
  broadcast.businessChanged(business.id)
  return toBusiness(business, settings)
}
