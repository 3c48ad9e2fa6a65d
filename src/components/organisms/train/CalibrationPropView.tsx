import { CalibrationInstruction } from '../../molecules/train/CalibrationInstruction'
import { PatternAnimation } from '../patterns/PatternAnimation'
import type { PropId } from '../../../models/prop'
import { PropPicker } from '../../molecules/train/PropPicker'
import { QueryView } from '../../molecules/QueryView'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible'
import { useProps } from '../../../hooks/use-props'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface CalibrationPropViewProps {
    propId: PropId
    onSelect: (propId: PropId) => void
}

const ILLUSTRATED_TRICK = { id: 'cascade-3', siteswap: '3' }

export function CalibrationPropView({
    propId,
    onSelect,
}: CalibrationPropViewProps): ReactElement {
    const { t } = useTranslation()
    const propsQuery = useProps()
    const isScreenVisible = useIsScreenVisible()

    return (
        <View style={styles.container}>
            <CalibrationInstruction stepName="prop" />
            <View style={styles.illustration}>
                <PatternAnimation
                    trick={ILLUSTRATED_TRICK}
                    propId={propId}
                    isPlaying={isScreenVisible}
                    accessibilityLabel={t(`common.props.${propId}`)}
                />
            </View>
            <QueryView query={propsQuery}>
                {props => (
                    <PropPicker
                        props={props}
                        selectedPropId={propId}
                        onSelect={onSelect}
                    />
                )}
            </QueryView>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md },
    illustration: { flexGrow: 1, minHeight: 120, maxHeight: 300 },
})
