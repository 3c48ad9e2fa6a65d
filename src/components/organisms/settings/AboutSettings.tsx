import { ActionRow } from '../../molecules/settings/ActionRow'
import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../../molecules/AppDialog'
import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography'
import { RowContent } from '../../molecules/settings/RowContent'
import { RowSection } from '../../molecules/settings/RowSection'
import { useServices } from '../../../hooks/use-services'
import { useSnackbar } from '../../../hooks/use-snackbar'
import { useTranslation } from 'react-i18next'
import {
    AUTHOR_EMAIL,
    buildMailUrl,
    buildStoreUrl,
} from '../../../utils/app-links'
import { Platform, View } from 'react-native'
import { type ReactElement, useState } from 'react'

export function AboutSettings(): ReactElement {
    const { t } = useTranslation()
    const { appInfo, linkOpener } = useServices()
    const showSnackbar = useSnackbar()
    const [isMailDialogOpen, setIsMailDialogOpen] = useState(false)
    const version = `${appInfo.getVersion()} (${appInfo.getBuildNumber()})`

    function openStorePage(): void {
        linkOpener
            .openUrl(buildStoreUrl(Platform.OS))
            .catch(() => showSnackbar({ text: t('settings.about.noStore') }))
    }

    function openMailApp(): void {
        linkOpener
            .openUrl(buildMailUrl(version))
            .catch(() => setIsMailDialogOpen(true))
    }

    function closeMailDialog(): void {
        setIsMailDialogOpen(false)
    }

    return (
        <>
            <RowSection title={t('settings.about.section')}>
                <ActionRow
                    icon="star-outline"
                    label={t('settings.about.rate')}
                    onPress={openStorePage}
                />
                <ActionRow
                    icon="email-outline"
                    label={t('settings.about.write')}
                    onPress={openMailApp}
                />
                <View accessible>
                    <RowContent
                        icon={<AppIcon name="information-outline" />}
                        label={t('settings.about.version')}>
                        <AppText
                            color="onSurfaceVariant"
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                            {version}
                        </AppText>
                    </RowContent>
                </View>
            </RowSection>
            {isMailDialogOpen && (
                <AppDialog
                    title={t('settings.about.noMailTitle')}
                    onDismiss={closeMailDialog}
                    actions={
                        <AppButton
                            variant="text"
                            label={t('common.close')}
                            onPress={closeMailDialog}
                        />
                    }>
                    <AppText color="onSurfaceVariant">
                        {t('settings.about.noMailMessage')}
                    </AppText>
                    <AppText selectable preset="bodyStrong">
                        {AUTHOR_EMAIL}
                    </AppText>
                </AppDialog>
            )}
        </>
    )
}
