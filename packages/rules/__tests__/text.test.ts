import { expect, test } from '@jest/globals'
import { asTyped, foldText, isBlank } from '../src'

test.each([
  ['Jakarta  Selatan', 'jakartaselatan'], ['JAKARTA\u00a0selatan\u200b', 'jakartaselatan'], ['Díli', 'dili'],
  ['Di\u0301li', 'dili'], ['Đà Nẵng', 'danang'], ['İzmir', 'izmir'], ['Ma’ruf', 'maruf'], ['Ｂ 1234–XY', 'b1234xy'],
  ['100% _x_', '100x'], ['กรุงเทพ', 'กรุงเทพ'], ['...', ''],
])('%j folds to %j', (text, folded) => {
  expect(foldText(text)).toBe(folded)
})

test('a pasted number loses its invisible marks and typographic forms', () => {
  expect(asTyped(' \u202a+62\u00a0812\u20113456\u2011７８９０\u202c\u200e ')).toBe('+62 812-3456-7890')
})

test('invisible marks alone are blank', () => {
  expect(['', ' \u200b\n\u200e', '\u200b.'].map(isBlank)).toEqual([true, true, false])
})
