import { pressControl, renderApp } from './render-app'

export async function renderSettings(services) {
    await renderApp(services)
    await pressControl('Settings')
}

export async function pressControls(...labels) {
    for (const label of labels) {
        await pressControl(label)
    }
}

/** Opens Import from Settings and chooses the file that `filePicker` returns. */
export async function chooseImportFile(services, filePicker) {
    services.filePicker.pickTextFile.mockImplementationOnce(
        filePicker.pickTextFile,
    )
    await pressControls('Import history', 'Choose file')
}
