import { describe, expect, test } from '@jest/globals'
import { findTwins, firstDuplicatePlate, plateKey, readPlateList } from '../src'

test.each([
  'B-1234-XY', 'B.1234.XY', 'B\u20111234/XY', 'b_1234·xy',
  'B 1234 XY', 'b1234xy', ' B\t1234\u00a0XY\n', 'Ｂ １２３４ ＸＹ', '\u200eB 1234\u200b XY',
])('%j is the plate B1234XY', (plate) => {
  expect(plateKey(plate)).toBe('B1234XY')
})

test('letters of any script tell plates apart', () => {
  const plates = ['TÖL 1', 'TOL 1', 'กข 1234', 'กค 1234', '京A·12345', '沪A·12345']
  expect(new Set(plates.map(plateKey)).size).toBe(plates.length)
})

describe('a pasted list', () => {
  test.each([
    'B 1234 XY, B 5678 ZZ', 'B 1234 XY;B 5678 ZZ;\u200b', 'B 1234 XY\r\n\r\n B  5678\u00a0ZZ', 'B 1234 XY\tB 5678 ZZ',
    'B 1234 XY / B 5678 ZZ', 'B 1234 XY B 5678 ZZ', '1\tB 1234 XY\n2\tB 5678 ZZ', '1. B 1234 XY\n2) B 5678 ZZ',
    '1.B 1234 XY, 2.B 5678 ZZ', '1 B 1234 XY\n2 B 5678 ZZ', '- B 1234 XY\n• B 5678 ZZ', 'B 1234 XY\n-\nB 5678 ZZ',
    '\ufeff"1","B 1234 XY"\n"2","B 5678 ZZ"', 'B\t1234\tXY\nB\t5678\tZZ', '| 1 | B 1234 XY |\n| 2 | B 5678 ZZ |',
  ])('%j is two plates', (text) => {
    expect(readPlateList(text)).toEqual({ plates: ['B 1234 XY', 'B 5678 ZZ'], leftOut: [] })
  })

  test('tells what it leaves out of a sheet', () => {
    const sheet = 'Armada: 2027\nNo.\tNo. Polisi\tMobil\n1\tB 1234 XY\tAvanza 1.3 G\t2022\tRp 350.000\n2\t\t'
    expect(readPlateList(sheet)).toEqual({
      plates: ['B 1234 XY'],
      leftOut: ['Armada: 2027', 'No.', 'No. Polisi', 'Mobil', 'Avanza 1.3 G', '2022', 'Rp 350.000', '2'],
    })
  })

  test('names a line in which the plate cannot be told from another column', () => {
    expect(readPlateList('B 1234 XY\nB 5678 ZZ\tCX-5\tPutih').unclear)
      .toEqual({ line: 2, text: 'B 5678 ZZ CX-5 Putih' })
  })

  test.each(['12-345 TL', '54321', '1.234.AB', 'BOSS', 'กข 1234', '1ABC234', '7'])('%j alone is a plate', (plate) => {
    expect(readPlateList(plate)).toEqual({ plates: [plate], leftOut: [] })
  })

  test.each(['', '-', ' . . ', 'No. Polisi', 'Plate number'])('%j alone is none', (text) => {
    expect(readPlateList(text).plates).toEqual([])
  })
})

test('twins are the units whose plates differ only in punctuation', () => {
  const units = ['B 1 A', 'B 2 A', 'B-1-A', '-', '.', 'b.1.a'].map((plate) => ({ id: plate, plate }))
  const twins = [...findTwins(units)].map(([id, others]) => [id, ...others.map((unit) => unit.id)])
  expect(twins).toEqual([['B 1 A', 'B-1-A', 'b.1.a'], ['B-1-A', 'B 1 A', 'b.1.a'], ['b.1.a', 'B 1 A', 'B-1-A']])
})

test('a duplicate is named as typed, whether it repeats the list or the fleet', () => {
  expect(firstDuplicatePlate(['B 1 A', 'B 2 A', 'b1a'])).toBe('b1a')
  expect(firstDuplicatePlate(['D 9 Z', 'b1234xy'], [plateKey('B 1234 XY')])).toBe('b1234xy')
  expect(firstDuplicatePlate(['B 1 A', 'B 2 A'], ['B3A'])).toBeUndefined()
})
