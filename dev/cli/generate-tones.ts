import { generateTone } from '../audio/tones'
import { writeWavFile } from '../audio/wav-file'

for (const name of ['attempt_end', 'new_record'] as const) {
    writeWavFile(`assets/sounds/${name}.wav`, generateTone(name))
}
