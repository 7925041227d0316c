import { useState } from 'react'

const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? null) !== JSON.stringify(b ?? null)

/**
 * Picks the fields that the user has changed since the form opened on `record`, so that a save cannot undo an edit of
 * another field made on another phone. The fields of `together` go all or none.
 * A field that was sent once stays picked: that save may have arrived, and typing the old value back must undo it.
 */
export const useChanges = <Stored extends object>(
  record: Stored | undefined,
  together: (keyof Stored)[] = [],
): (<Values extends { [Name in keyof Stored]?: unknown }>(values: Values) => Partial<Values>) => {
  const [opened] = useState(record)
  const [changed] = useState(() => new Set<keyof Stored>())
  return <Values extends object>(values: Values) => {
    const fields = Object.entries(values) as [keyof Stored, unknown][]
    fields.filter(([name, value]) => differ(value, opened?.[name])).forEach(([name]) => changed.add(name))
    if (together.some((name) => changed.has(name))) {
      together.forEach((name) => changed.add(name))
    }
    return Object.fromEntries(fields.filter(([name]) => changed.has(name))) as Partial<Values>
  }
}
