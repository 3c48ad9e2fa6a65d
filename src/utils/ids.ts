import { nanoid } from 'nanoid/non-secure'

/** 60 bits: short enough for the backup quota, with a collision chance of 1e-8 in 150,000 ids. */
const ID_LENGTH = 10

export function generateId(): string {
    return nanoid(ID_LENGTH)
}
