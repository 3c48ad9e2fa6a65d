import { ACTION_BUTTON_INSET } from '../../atoms/SquareActionButton'
import { AddTrickPrompt } from '../../molecules/tricks/AddTrickPrompt'
import { CardSegment } from '../../molecules/CardSegment'
import { LinkButton } from '../../atoms/LinkButton'
import { MessageView } from '../../molecules/MessageView'
import { SectionHeader } from '../../molecules/SectionHeader'
import { TrickFilterChips } from '../../molecules/tricks/TrickFilterChips'
import { TrickListRow } from '../../molecules/tricks/TrickListRow'
import { spacing } from '../../../theme/metrics'
import { useScrollToTop } from '@react-navigation/native'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'
import {
    EMPTY_FILTER,
    type TrickFilter,
    type TrickListItem,
    type TrickSection,
    buildTrickSections,
    isFilterEmpty,
    listPropCountOptions,
} from '../../../catalogue/trick-sections'
import { Keyboard, SectionList, StyleSheet, View } from 'react-native'
import { type ReactElement, useEffect, useRef } from 'react'

interface TrickSectionListProps {
    items: TrickListItem[]
    filter: TrickFilter
    onChangeFilter: (filter: TrickFilter) => void
    onOpenTrick: (trickId: string) => void
    onAddTrick: () => void
}

export function TrickSectionList({
    items,
    filter,
    onChangeFilter,
    onOpenTrick,
    onAddTrick,
}: TrickSectionListProps): ReactElement {
    const { t } = useTranslation()
    const { selectedTrickId } = useSettings()
    const listRef = useRef<SectionList<TrickListItem, TrickSection>>(null)
    const hasAddPrompt =
        isFilterEmpty(filter) && items.every(({ trick }) => trick.builtIn)

    useScrollToTop(listRef)
    // The search field stays in view, so the query can change at any scroll offset.
    useEffect(() => {
        listRef.current
            ?.getScrollResponder()
            ?.scrollTo({ y: 0, animated: false })
    }, [filter.query])

    function renderSectionTitle(key: TrickSection['key']): ReactElement {
        return (
            <View style={styles.sectionTitle}>
                <SectionHeader title={t(`tricks.list.sections.${key}`)} />
            </View>
        )
    }

    return (
        <SectionList
            ref={listRef}
            sections={buildTrickSections(items, filter)}
            keyExtractor={({ trick }) => trick.id}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
            renderSectionHeader={({ section }) =>
                renderSectionTitle(section.key)
            }
            renderItem={({ item, index, section }) => (
                <CardSegment index={index} rowCount={section.data.length}>
                    <TrickListRow
                        {...item}
                        isSelected={item.trick.id === selectedTrickId}
                        onPress={onOpenTrick}
                    />
                </CardSegment>
            )}
            ListHeaderComponent={
                <>
                    <TrickFilterChips
                        filter={filter}
                        propCounts={listPropCountOptions(items, filter)}
                        onChange={onChangeFilter}
                    />
                    {hasAddPrompt && renderSectionTitle('custom')}
                    {hasAddPrompt && <AddTrickPrompt onPress={onAddTrick} />}
                </>
            }
            ListEmptyComponent={
                <MessageView
                    icon="magnify"
                    title={t('tricks.list.noResults.title')}
                    message={t('tricks.list.noResults.message')}>
                    <LinkButton
                        label={t('tricks.list.noResults.showAll')}
                        onPress={() => onChangeFilter(EMPTY_FILTER)}
                    />
                </MessageView>
            }
        />
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: ACTION_BUTTON_INSET,
    },
    sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})
