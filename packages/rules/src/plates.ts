/** Two plates are the same when their keys are. Invisible characters come along with pasted text. */
export const plateKey = (plate: string): string =>
  plate.normalize('NFKC').toUpperCase().replace(/[\s\u0085\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '')

/** Splits a pasted list at line ends, tabs, commas and semicolons. Spaces belong to the plate. */
export const splitPlates = (text: string): string[] =>
  text.split(/[\n\r\t,;]/).map((plate) => plate.trim()).filter((plate) => plateKey(plate) !== '')

/** The first plate that repeats an earlier one, or one of `takenKeys`. */
export const firstDuplicatePlate = (plates: string[], takenKeys: string[] = []): string | undefined => {
  const seen = new Set(takenKeys)
  return plates.find((plate) => seen.size === seen.add(plateKey(plate)).size)
}
