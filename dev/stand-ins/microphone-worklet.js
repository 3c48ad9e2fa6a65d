/* global AudioWorkletProcessor, registerProcessor */

class SampleForwarder extends AudioWorkletProcessor {
    process([[samples]]) {
        if (samples) {
            this.port.postMessage(samples)
        }
        return true
    }
}

registerProcessor('sample-forwarder', SampleForwarder)
