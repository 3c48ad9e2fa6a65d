import type { Database } from './database'
import type { Settings } from '../models/settings'
import type { View } from 'react-native'
import type { ComponentType, RefObject } from 'react'

export interface AudioListener {
    /** `frame` holds 1,024 mono samples at 16 kHz and is valid only during the call. */
    onFrame(frame: Int16Array): void
    /** A call or another app took the microphone, or it failed. The source has already stopped. */
    onInterrupted(): void
}

export interface AudioSource {
    /** Requires the microphone permission. Replaces the previous listener. */
    start(listener: AudioListener): void
    /** Releases the microphone. Idempotent, and safe to call from `onFrame`. */
    stop(): void
}

export type PermissionName = 'microphone' | 'notifications'

/** `requestable` also covers a refusal on Android, which only a request reveals. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied'

export interface Permissions {
    checkPermission(name: PermissionName): Promise<PermissionStatus>
    requestPermission(name: PermissionName): Promise<'granted' | 'denied'>
    openSettings(): Promise<void>
}

/** The base name of a file in assets/sounds. */
export type ToneName = 'attempt_end' | 'new_record'

export interface TonePlayer {
    /** Call after the AudioSource has started. A tone that fails to load stays silent. */
    loadTones(): void
    playTone(name: ToneName): void
    releaseTones(): void
}

export interface Haptics {
    triggerTap(): void
}

export interface KeepAwake {
    activate(): void
    deactivate(): void
}

export interface Clock {
    /** Milliseconds since the Unix epoch. */
    getTimeMs(): number
}

export interface DeviceLocale {
    /** The ISO 639-1 code of the first preferred language. */
    getLanguageCode(): string
}

export interface AppInfo {
    getVersion(): string
    getBuildNumber(): string
}

export interface AppLifecycle {
    /** False only in the background: iOS's `inactive` state counts as the foreground. */
    isInForeground(): boolean
    /** Calls `listener` on each change and returns the function that unsubscribes. */
    subscribe(listener: (isInForeground: boolean) => void): () => void
}

export interface ScreenReader {
    isEnabled(): Promise<boolean>
    announceText(text: string): void
}

export interface SystemAppearance {
    /** Themes the keyboard, system sheets and Android's navigation bar. */
    setTheme(theme: Settings['theme']): void
}

export interface LinkOpener {
    /** Rejects when no installed app handles `url`. */
    openUrl(url: string): Promise<void>
}

export interface ScheduledNotification {
    id: string
    /** Must be in the future. */
    timeMs: number
    title: string
    body: string
    /** The name of the Android notification channel in the system settings. */
    channelName: string
}

export interface NotificationScheduler {
    /** Replaces a pending notification with the same id. */
    scheduleNotification(notification: ScheduledNotification): Promise<void>
    cancelNotification(id: string): Promise<void>
    cancelPendingNotifications(): Promise<void>
}

export interface OutputFile {
    fileName: string
    mimeType: string
    /** UTF-8 text in chunks, so that encoding a large file does not block the JavaScript thread. */
    chunks: string[]
}

/** Cancelling a system sheet is not an error: every method then resolves. */
export interface ShareService {
    /** Captures the mounted view as a PNG and opens the share sheet. */
    shareView(viewRef: RefObject<View | null>, fileName: string): Promise<void>
    shareFile(file: OutputFile): Promise<void>
    saveFile(file: OutputFile): Promise<'saved' | 'cancelled'>
    /** Call at app start: a receiving app may read a file after the sheet has closed. */
    deleteSharedFiles(): Promise<void>
}

export type PickedFile =
    | { status: 'picked'; fileName: string; text: string }
    | { status: 'tooLarge' | 'notText'; fileName: string }
    | { status: 'cancelled' }

export interface FilePicker {
    /** A file over `maxSizeBytes` is refused before it is read; invalid UTF-8 gives `notText`. */
    pickTextFile(maxSizeBytes: number): Promise<PickedFile>
}

export interface TimePickerProps {
    /** HH:mm */
    time: string
    language: string
    isDark: boolean
    accessibilityLabel: string
    onChange: (time: string) => void
}

/** Everything that differs between the phone, the preview and the tests. */
export interface AppServices {
    appInfo: AppInfo
    appLifecycle: AppLifecycle
    audioSource: AudioSource
    clock: Clock
    database: Database
    deviceLocale: DeviceLocale
    filePicker: FilePicker
    haptics: Haptics
    keepAwake: KeepAwake
    linkOpener: LinkOpener
    notificationScheduler: NotificationScheduler
    permissions: Permissions
    screenReader: ScreenReader
    shareService: ShareService
    systemAppearance: SystemAppearance
    tonePlayer: TonePlayer
    TimePicker: ComponentType<TimePickerProps>
}
