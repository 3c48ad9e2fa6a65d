import { AppText } from '../atoms/AppText'
import type { ReactElement } from 'react'
import { SiteswapBadge } from '../atoms/SiteswapBadge'
import type { Trick } from '../../models/trick'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface TrickMetadataProps {
    trick: Pick<Trick, 'siteswap' | 'propCount' | 'difficulty'>
    hasDifficulty?: boolean
    /** 0 shows the whole siteswap. */
    siteswapLineCount?: number
}

/** The siteswap, prop count and difficulty of a trick on one line. */
export function TrickMetadata({
    trick,
    hasDifficulty = true,
    siteswapLineCount,
}: TrickMetadataProps): ReactElement {
    const { t } = useTranslation()
    const propCountText = t('common.propCount', { count: trick.propCount })
    const difficultyText = t(`common.difficulties.${trick.difficulty}`)

    return (
        <View style={styles.line}>
            {trick.siteswap ? (
                <SiteswapBadge
                    siteswap={trick.siteswap}
                    numberOfLines={siteswapLineCount}
                />
            ) : null}
            <AppText preset="caption" color="onSurfaceVariant">
                {hasDifficulty
                    ? `${propCountText} · ${difficultyText}`
                    : propCountText}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: 2,
    },
})
