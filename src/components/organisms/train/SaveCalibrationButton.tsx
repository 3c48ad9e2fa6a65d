import { AppButton } from '../../atoms/AppButton'
import type { Calibration } from '../../../models/calibration'
import type { PropId } from '../../../models/prop'
import type { StackNavigation } from '../../../types/navigation'
import { useNavigation } from '@react-navigation/native'
import { useSaveCalibration } from '../../../hooks/train/use-save-calibration'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

interface SaveCalibrationButtonProps {
    propId: PropId
    calibration: Calibration
    /** The trick of the live session that follows, if one does. */
    trickId?: string
}

/** Saves `calibration` as it mounts, and offers Save again after a failed write. */
export function SaveCalibrationButton({
    propId,
    calibration,
    trickId,
}: SaveCalibrationButtonProps): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation<StackNavigation>()
    const saveCalibration = useSaveCalibration()
    const [isSaved, setIsSaved] = useState(false)

    function saveResult(): void {
        saveCalibration.mutate(
            { propId, calibration, shouldSelectProp: trickId !== undefined },
            () => {
                setIsSaved(true)
                if (trickId !== undefined) {
                    navigation.replace('LiveSession', { propId, trickId })
                }
            },
        )
    }

    const handleMount = useEffectEvent(saveResult)
    useEffect(() => handleMount(), [])

    return isSaved ? (
        <AppButton label={t('common.done')} onPress={navigation.goBack} />
    ) : (
        <AppButton
            label={t('common.save')}
            isLoading={saveCalibration.isPending}
            onPress={saveResult}
        />
    )
}
