const MAX_ENTRY_COUNT = 6

/** Shows a side effect that only a phone can perform. */
export function logEvent(text: string): void {
    const entry = document.createElement('li')
    entry.textContent = text
    const list = document.getElementById('event-log')
    list?.prepend(entry)
    list?.children[MAX_ENTRY_COUNT]?.remove()
}
