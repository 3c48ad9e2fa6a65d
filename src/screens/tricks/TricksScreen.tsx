import { EMPTY_FILTER } from '../../catalogue/trick-sections'
import { QueryView } from '../../components/molecules/QueryView'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { SearchField } from '../../components/atoms/SearchField'
import { SquareActionButton } from '../../components/atoms/SquareActionButton'
import type { TabScreenProps } from '../../types/navigation'
import { TrickSectionList } from '../../components/organisms/tricks/TrickSectionList'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { useTrickList } from '../../hooks/tricks/use-trick-list'
import { Keyboard, StyleSheet, View } from 'react-native'
import { type ReactElement, useCallback, useState } from 'react'

export function TricksScreen({
    navigation,
}: TabScreenProps<'Tricks'>): ReactElement {
    const { t } = useTranslation()
    const listQuery = useTrickList()
    const [filter, setFilter] = useState(EMPTY_FILTER)

    const openTrick = useCallback(
        (trickId: string) => {
            Keyboard.dismiss()
            navigation.navigate('TrickDetail', { trickId })
        },
        [navigation],
    )

    function openEditor(): void {
        Keyboard.dismiss()
        navigation.navigate('TrickEditor', {})
    }

    return (
        <ScreenLayout
            title={t('common.tabs.Tricks')}
            isScrollable={!listQuery.isSuccess}>
            <QueryView query={listQuery}>
                {items => (
                    <>
                        <View style={styles.search}>
                            <SearchField
                                label={t('tricks.list.search')}
                                clearLabel={t('tricks.list.clearSearch')}
                                value={filter.query}
                                onChange={query =>
                                    setFilter({ ...filter, query })
                                }
                            />
                        </View>
                        <TrickSectionList
                            items={items}
                            filter={filter}
                            onChangeFilter={setFilter}
                            onOpenTrick={openTrick}
                            onAddTrick={openEditor}
                        />
                        <SquareActionButton
                            icon="plus"
                            accessibilityLabel={t('tricks.list.add')}
                            onPress={openEditor}
                        />
                    </>
                )}
            </QueryView>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
