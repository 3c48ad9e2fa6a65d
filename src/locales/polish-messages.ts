type PolishKeys<Key> = Key extends `${infer Stem}_other`
    ? Key | `${Stem}_few` | `${Stem}_many`
    : Key

/** The keys of the English messages, with the two further plural forms of Polish. */
export type PolishMessages<English> = {
    [Key in keyof English as PolishKeys<Key>]: English[Key] extends string
        ? string
        : PolishMessages<English[Key]>
}
