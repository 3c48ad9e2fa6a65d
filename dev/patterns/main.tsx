import '../preview.css'
import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { FrameRow } from './FrameRow'
import { PatternStage } from './PatternStage'
import { ThemeProvider } from 'react-native-paper'
import { createRoot } from 'react-dom/client'
import { propIdSchema } from '../../src/models/prop'
import { z } from 'zod'
import { darkTheme, lightTheme } from '../../src/theme/paper-theme'

const optionsSchema = z.object({
    view: z.enum(['sheet', 'stage']).default('sheet'),
    theme: z.enum(['dark', 'light']).default('dark'),
    prop: propIdSchema.default('balls'),
    frames: z.coerce.number().int().positive().default(8),
})

const query = new URLSearchParams(location.search)
const options = optionsSchema.parse(Object.fromEntries(query))
const theme = options.theme === 'dark' ? darkTheme : lightTheme

// Each `trick` parameter is the id of a built-in trick or a siteswap.
const tricks = query.has('trick')
    ? query.getAll('trick').map(
          text =>
              BUILT_IN_TRICKS.find(({ id }) => id === text) ?? {
                  id: text,
                  siteswap: text,
              },
      )
    : BUILT_IN_TRICKS

const container = document.getElementById('patterns')
if (!container) {
    throw new Error('patterns.html has no element with id "patterns"')
}
document.body.style.background = theme.colors.surface
createRoot(container).render(
    <ThemeProvider theme={theme}>
        {tricks.map(trick =>
            options.view === 'stage' ? (
                <PatternStage
                    key={trick.id}
                    trick={trick}
                    propId={options.prop}
                />
            ) : (
                <FrameRow
                    key={trick.id}
                    trick={trick}
                    propId={options.prop}
                    frameCount={options.frames}
                />
            ),
        )}
    </ThemeProvider>,
)
