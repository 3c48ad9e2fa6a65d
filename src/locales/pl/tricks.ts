import type { PolishMessages } from '../polish-messages'
import type { tricks as english } from '../en/tricks'

export const tricks: PolishMessages<typeof english> = {
    picture: {
        animation: 'Animacja żonglowania siteswapu {{siteswap}}',
        diagram: 'Diagram rzutów w siteswapie {{siteswap}}',
    },
}
