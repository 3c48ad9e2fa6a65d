import { AppText } from '../../atoms/AppText'
import type { BuiltInTrickId } from '../../../catalogue/built-in-tricks'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import type { Trick } from '../../../models/trick'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { AppIcon, type IconName } from '../../atoms/AppIcon'
import { StyleSheet, View } from 'react-native'

interface NoteCardProps {
    icon: IconName
    title: string
    text: string
}

function NoteCard({ icon, title, text }: NoteCardProps): ReactElement {
    return (
        <OutlinedCard style={styles.card}>
            <View style={styles.titleLine}>
                <AppIcon name={icon} size={16} />
                <AppText role="heading" preset="label" color="onSurfaceVariant">
                    {title}
                </AppText>
            </View>
            <AppText selectable>{text}</AppText>
        </OutlinedCard>
    )
}

interface TrickDescriptionProps {
    trick: Pick<Trick, 'nameKey' | 'notes'>
}

/** The description and tip of a built-in trick, or the notes of a custom one. */
export function TrickDescription({
    trick: { nameKey, notes },
}: TrickDescriptionProps): ReactElement | null {
    const { t } = useTranslation()

    if (nameKey === null) {
        return notes === '' ? null : (
            <NoteCard
                icon="note-text-outline"
                title={t('tricks.notes')}
                text={notes}
            />
        )
    }
    const catalogueKey = `catalogue.${nameKey as BuiltInTrickId}` as const
    return (
        <>
            <AppText>{t(`${catalogueKey}.description`)}</AppText>
            <NoteCard
                icon="lightbulb-on-outline"
                title={t('tricks.detail.tip')}
                text={t(`${catalogueKey}.tip`)}
            />
        </>
    )
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.md },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
