import { quantizeSignal } from '../audio/samples'
import workletUrl from './microphone-worklet.js?url'
import { FULL_SCALE, SAMPLE_RATE_HZ } from '../../src/detection/audio-format'

function convertToPcm(samples: Float32Array): Int16Array {
    return quantizeSignal(samples.map(sample => sample * FULL_SCALE))
}

export async function decodeAudioFile(file: File): Promise<Int16Array> {
    const context = new OfflineAudioContext({
        length: 1,
        sampleRate: SAMPLE_RATE_HZ,
    })
    const audioBuffer = await context.decodeAudioData(await file.arrayBuffer())
    return convertToPcm(audioBuffer.getChannelData(0))
}

/** Resolves to the function that releases the microphone. */
export async function openBrowserMicrophone(
    onSamples: (samples: Int16Array) => void,
): Promise<() => void> {
    // The browser's speech processing changes the level of each catch.
    const stream = await navigator.mediaDevices.getUserMedia({
        audio: {
            autoGainControl: false,
            echoCancellation: false,
            noiseSuppression: false,
        },
    })
    const context = new AudioContext({
        sampleRate: SAMPLE_RATE_HZ,
        latencyHint: 'playback',
    })
    await context.audioWorklet.addModule(workletUrl)
    const forwarder = new AudioWorkletNode(context, 'sample-forwarder', {
        numberOfOutputs: 0,
    })
    forwarder.port.onmessage = (event: MessageEvent<Float32Array>) =>
        onSamples(convertToPcm(event.data))
    context.createMediaStreamSource(stream).connect(forwarder)

    return () => {
        stream.getTracks().forEach(track => track.stop())
        context.close()
    }
}
