import { CardSegment } from '../CardSegment'
import { SectionHeader } from '../SectionHeader'
import { View } from 'react-native'
import { Children, type ReactElement, type ReactNode } from 'react'

interface RowSectionProps {
    title: string
    /** Each child is one row. */
    children: ReactNode
}

export function RowSection({ title, children }: RowSectionProps): ReactElement {
    const rows = Children.toArray(children)
    return (
        <>
            <SectionHeader title={title} />
            <View>
                {Children.map(rows, (row, index) => (
                    <CardSegment index={index} rowCount={rows.length}>
                        {row}
                    </CardSegment>
                ))}
            </View>
        </>
    )
}
