interface Plural {
  one: string
  other: string
}

/** Another language's texts for the English ones. Indonesian has no plural, so there one string will do. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends Plural ? string | Plural : Translation<English[Key]>
}

/** Every dotted path that leads to a text. */
export type PathsOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${PathsOf<Texts[Key]>}`
}[keyof Texts & string]
