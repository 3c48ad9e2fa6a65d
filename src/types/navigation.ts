import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { PropId } from '../models/prop'
import type {
    CompositeScreenProps,
    NavigatorScreenParams,
} from '@react-navigation/native'

export type TabRoutes = {
    Train: undefined
    Tricks: undefined
    Progress: undefined
    Settings: undefined
}

/** What the microphone is needed for. Without `trickId` it is a calibration alone. */
export interface ListeningRequest {
    propId: PropId
    trickId?: string
    needsCalibration: boolean
}

export type StackRoutes = {
    Main: NavigatorScreenParams<TabRoutes> | undefined
    MicrophoneAccess: { request: ListeningRequest; isDenied: boolean }
    /** With `trickId`, a live session of that trick follows the calibration. */
    Calibration: { propId: PropId; trickId?: string }
    LiveSession: { propId: PropId; trickId: string }
    /** `sessionId` is null after a live session without attempts, which is not stored. */
    SessionSummary: { sessionId: string | null }
    TrickDetail: { trickId: string }
    /** Without `trickId` the editor creates a trick. */
    TrickEditor: { trickId?: string }
    PracticeDay: { localDate: string }
    Records: undefined
    /** With `propId` the card shows that prop's figures alone. */
    ShareImage: {
        trickId: string
        card: 'record' | 'duration' | 'progress'
        propId?: PropId
    }
    Import: undefined
}

export type StackScreenProps<Name extends keyof StackRoutes> =
    NativeStackScreenProps<StackRoutes, Name>

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
    BottomTabScreenProps<TabRoutes, Name>,
    StackScreenProps<keyof StackRoutes>
>

export type StackNavigation = StackScreenProps<keyof StackRoutes>['navigation']
