import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography'
import type { Prop } from '../../../models/prop'
import { PropIcon } from '../../atoms/PropIcon'
import type { ReactElement } from 'react'
import { RowContent } from '../../molecules/settings/RowContent'
import { StyleSheet } from 'react-native'
import { formatShortDate } from '../../../utils/format-date'
import { preventLineBreaks } from '../../../utils/prevent-line-breaks'
import { useLanguage } from '../../../hooks/use-language'
import { useStartListening } from '../../../hooks/use-start-listening'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'

interface CalibrationRowProps {
    prop: Prop
}

export function CalibrationRow({ prop }: CalibrationRowProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const today = useToday()
    const startListening = useStartListening()
    const name = t(`common.props.${prop.id}`)
    const action = prop.calibration
        ? t('common.recalibrate')
        : t('settings.counting.calibrate')

    function getStatus(): string {
        if (prop.calibratedAt === null) {
            return prop.calibration
                ? t('common.calibrated')
                : t('common.notCalibrated')
        }
        return t('settings.counting.calibratedOn', {
            date: preventLineBreaks(
                formatShortDate(prop.calibratedAt, today, language),
            ),
        })
    }

    return (
        <AppPressable
            accessibilityLabel={`${action}: ${name}`}
            aria-valuetext={getStatus()}
            onPress={() =>
                startListening({ propId: prop.id, needsCalibration: true })
            }>
            <RowContent
                icon={<PropIcon propId={prop.id} />}
                label={name}
                hint={getStatus()}>
                <AppText
                    preset="captionStrong"
                    color="primary"
                    align="right"
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    style={styles.action}>
                    {action}
                </AppText>
            </RowContent>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    action: { flexShrink: 1, maxWidth: 96 },
})
