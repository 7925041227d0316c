import { ok } from '../../testing/client'
import { BUSINESS, createCar, createOwner, createStaff, signUp } from '../../testing/world'
import { faultedFields, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

describe('POST /business', () => {
  it('starts in review, and makes the same token an owner\'s', async () => {
    const user = await signUp(server)
    await user.get('/business').expect(404)
    const { body } = await user.post('/business', { ...BUSINESS, status: 'active' }).expect(201)
    expect(body).toMatchObject({ ...BUSINESS, status: 'pending_review', time_zone: 'Asia/Jakarta', lat: null, currency: 'IDR', currency_decimals: 0 })
    expect(await ok(user.get('/me'))).toMatchObject({ role: 'owner', business_id: body.id })
  })

  it('makes one business of several sent at once', async () => {
    const user = await signUp(server)
    expect(tally(await Promise.all([1, 2, 3].map(() => outcome(user.post('/business', BUSINESS)))))).toEqual({ 201: 1, invalid: 2 })
  })

  it('names every field at fault', async () => {
    const user = await signUp(server)
    expect(await faultedFields(user.post('/business', { name: '  ', address: 'x', phone: 'call me', time_zone: 'Mars/Olympus' })))
      .toEqual(['city', 'name', 'phone', 'time_zone'])
    expect(await faultedFields(user.post('/business', { ...BUSINESS, lat: -6.2 }))).toEqual(['lat'])
  })

  it.each(['0812-3456-7890', '(021) 555 0100', '+62 812.3456.7890', '(+62) 81234567890'])('takes the phone number %s', async (phone) => {
    expect((await createOwner(server, { phone })).business.phone).toBe(phone)
  })
})

describe('GET /business', () => {
  it('never sends the bank details to staff', async () => {
    const owner = await createOwner(server, { bank_name: 'Bank Nusa', account_no: '1234567890' })
    expect(await ok(owner.get('/business'))).toMatchObject({ bank_name: 'Bank Nusa', account_no: '1234567890' })
    expect((await (await createStaff(server, owner)).get('/business').expect(200)).text).not.toMatch(/Nusa|1234567890|account_no/)
  })
})

describe('PATCH /business', () => {
  it('changes what is sent, and clears what is blank', async () => {
    const owner = await createOwner(server, { bank_name: 'Bank Nusa', account_no: '123' })
    expect(await ok(owner.patch('/business', { city: ' Bandung ', bank_name: '' }))).toMatchObject({ name: BUSINESS.name, city: 'Bandung', bank_name: null, account_no: '123' })
    await owner.patch('/business', {}).expect(200)
  })

  it('fixes the zone once a car has existed', async () => {
    const owner = await createOwner(server)
    expect((await ok(owner.patch('/business', { time_zone: 'asia/makassar' }))).time_zone).toBe('Asia/Makassar')
    await ok(owner.delete(`/cars/${(await createCar(owner)).id}`))
    expect(await faultedFields(owner.patch('/business', { time_zone: 'Asia/Jakarta' }))).toEqual(['time_zone'])
    await owner.patch('/business', { time_zone: 'Asia/Makassar' }).expect(200)
  })
})

describe('GET /admin/businesses', () => {
  it('lists by status', async () => {
    const { business_id } = await createOwner(server, { status: 'suspended' })
    expect((await ok(server.admin.get('/admin/businesses?status=suspended'))).items.map((business) => business.id)).toEqual([business_id])
  })
})
