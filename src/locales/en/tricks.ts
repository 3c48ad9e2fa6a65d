export const tricks = {
    picture: {
        animation: 'Animation of a juggler performing siteswap {{siteswap}}',
        diagram: 'Diagram of the throws in siteswap {{siteswap}}',
    },
}
