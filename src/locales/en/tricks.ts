export const tricks = {}
