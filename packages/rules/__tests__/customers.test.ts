import { customerKey, phoneDigits, soughtPhone } from '../src'

describe('one customer', () => {
  const budi = customerKey({ name: 'Budi Santoso', phone: '0812 3456 7890' })

  it.each([
    ['BUDI  SANTOSO', '0812-3456-7890'],
    ['Budí Santoso.', '+62 812 3456 7890'],
    ['budi santoso', '\u202a(0062) 81234567890\u202c'],
  ])('is recognised as %s, %s', (name, phone) => {
    expect(customerKey({ name, phone })).toBe(budi)
  })

  it.each([
    ['Budi Santoso', '0812 3456 7891'],
    ['Budi Santoso', null],
    ['Sari Santoso', '0812 3456 7890'],
  ])('is not taken for %s, %s', (name, phone) => {
    expect(customerKey({ name, phone })).not.toBe(budi)
  })

  it('is not taken for another whose name also has no letter', () => {
    expect(customerKey({ name: '🚗' })).not.toBe(customerKey({ name: '🛵' }))
  })
})

describe('a typed number', () => {
  const finds = (typed, phone) => {
    const sought = soughtPhone(typed)
    const stored = phoneDigits(phone)
    return sought !== null
      && (stored.includes(sought.within) || sought.startsWith.some((rest) => stored.startsWith(rest)))
  }

  it.each(['0812 34', '+62 812 34', '6281234567890', '7890', '812-3456'])('%s finds both ways to write it', (typed) => {
    expect([finds(typed, '0812 3456 7890'), finds(typed, '+62 812 3456 7890')]).toEqual([true, true])
  })

  it.each(['08', '0813', '5812', 'Budi 812', ''])('%j does not', (typed) => {
    expect(finds(typed, '0812 3456 7890')).toBe(false)
  })
})
