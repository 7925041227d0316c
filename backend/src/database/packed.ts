// For rows that come as one text, in which a null is an empty field.

/** Gives the text of the next field. */
export type NextField = () => string

export const orNull = <Value>(text: string, parse: (text: string) => Value): Value | null => (text ? parse(text) : null)
