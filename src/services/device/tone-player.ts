import Sound from 'react-native-sound'
import type { ToneName, TonePlayer } from '../../types/app-services'

const TONE_NAMES: ToneName[] = ['attempt_end', 'new_record']

/** Added to a tone's duration, so that output latency (Bluetooth) does not cut off its end. */
const RELEASE_DELAY_MS = 500

/**
 * Never calls Sound.setCategory, setMode or setActive: on iOS they reconfigure the recorder's audio
 * session, and on Android setCategory makes a tone stop the user's music.
 */
export function createTonePlayer(): TonePlayer {
    const sounds = new Map<ToneName, Sound>()
    const reloadTimers = new Map<ToneName, ReturnType<typeof setTimeout>>()

    function releaseTone(name: ToneName): void {
        clearTimeout(reloadTimers.get(name))
        sounds.get(name)?.release()
        sounds.delete(name)
    }

    function loadTone(name: ToneName): void {
        releaseTone(name)
        const sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, () => {
            // release() has no effect on a sound that is still loading, so it is repeated here.
            if (sounds.get(name) !== sound) {
                sound.release()
            }
        })
        sounds.set(name, sound)
    }

    function playTone(name: ToneName): void {
        const sound = sounds.get(name)
        if (!sound?.isLoaded()) {
            return
        }
        sound.play()

        // iOS replays a sound on every route change until it is released. A timer triggers the
        // release, because the completion callback does not always fire.
        const delayMs = sound.getDuration() * 1000 + RELEASE_DELAY_MS
        clearTimeout(reloadTimers.get(name))
        reloadTimers.set(
            name,
            setTimeout(() => loadTone(name), delayMs),
        )
    }

    return {
        loadTones: () => TONE_NAMES.forEach(loadTone),
        playTone,
        releaseTones: () => TONE_NAMES.forEach(releaseTone),
    }
}
