import { BrandMark } from '../../atoms/BrandMark'
import { FixedSizeText } from '../../atoms/FixedSizeText'
import { displayName } from '../../../../app.json'
import { spacing } from '../../../theme/metrics'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, type TextStyle, View } from 'react-native'

/** A longer siteswap is left out, because a truncated one denotes a different pattern. */
const MAX_SHOWN_SITESWAP_LENGTH = 12

interface ShareCardLayoutProps {
    heading: string
    trickName: string
    siteswap: string | null
    propText: string
    dateText: string
    children: ReactNode
}

/** The parts that every share card has: a heading, the trick, the mark, the prop and the date. */
export function ShareCardLayout({
    heading,
    trickName,
    siteswap,
    propText,
    dateText,
    children,
}: ShareCardLayoutProps): ReactElement {
    return (
        <View accessible style={styles.card}>
            <View style={styles.row}>
                <FixedSizeText preset="label" color="primary">
                    {heading}
                </FixedSizeText>
                {siteswap && siteswap.length <= MAX_SHOWN_SITESWAP_LENGTH ? (
                    <FixedSizeText
                        preset="captionStrong"
                        color="secondary"
                        align="right"
                        numberOfLines={1}
                        style={styles.fill}>
                        {`siteswap ${siteswap}`}
                    </FixedSizeText>
                ) : null}
            </View>
            <FixedSizeText
                preset="screenTitle"
                numberOfLines={4}
                style={getNameStyle(trickName)}>
                {trickName}
            </FixedSizeText>
            <View style={styles.fill}>{children}</View>
            <View style={[styles.row, styles.footer]}>
                <BrandMark size={32} />
                <FixedSizeText preset="title">{displayName}</FixedSizeText>
                <View style={styles.fill}>
                    <FixedSizeText preset="captionStrong" align="right">
                        {propText}
                    </FixedSizeText>
                    <FixedSizeText
                        preset="caption"
                        color="onSurfaceVariant"
                        align="right">
                        {dateText}
                    </FixedSizeText>
                </View>
            </View>
        </View>
    )
}

/** A longer name gets a smaller font, so that 80 characters leave room for the figures. */
function getNameStyle({ length }: string): TextStyle {
    if (length <= 22) {
        return styles.shortName
    }
    return length <= 48 ? styles.mediumName : styles.longName
}

const styles = StyleSheet.create({
    card: { flex: 1, gap: 2, padding: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
    footer: { marginTop: spacing.md },
    shortName: { fontSize: 34, lineHeight: 41 },
    mediumName: { fontSize: 27, lineHeight: 33 },
    longName: { fontSize: 20, lineHeight: 24 },
})
