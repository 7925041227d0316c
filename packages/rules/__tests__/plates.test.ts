import { expect, test } from '@jest/globals'
import { firstDuplicatePlate, plateKey, splitPlates } from '../src'

test.each(['B 1234 XY', 'b1234xy', ' B\t1234\u00a0XY\n', 'Ｂ １２３４ ＸＹ', '\u200eB 1234\u200b XY'])('%j is the plate B1234XY', (plate) => {
  expect(plateKey(plate)).toBe('B1234XY')
})

test('a pasted list is split at everything but spaces, and blanks are dropped', () => {
  expect(splitPlates('B 1 A, b 2 a;B 3 A\r\n\r\n B 4 A\tB 5 A,\u200b')).toEqual(['B 1 A', 'b 2 a', 'B 3 A', 'B 4 A', 'B 5 A'])
})

test('a duplicate is named as typed, whether it repeats the list or the fleet', () => {
  expect(firstDuplicatePlate(['B 1 A', 'B 2 A', 'b1a'])).toBe('b1a')
  expect(firstDuplicatePlate(['D 9 Z', 'b1234xy'], [plateKey('B 1234 XY')])).toBe('b1234xy')
  expect(firstDuplicatePlate(['B 1 A', 'B 2 A'], ['B3A'])).toBeUndefined()
})
