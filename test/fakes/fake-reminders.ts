/** Records the calls of the `Reminders` interface. `schedule` resolves with `scheduleResult`. */
export function createFakeReminders(scheduleResult = 'scheduled') {
    return {
        schedule: jest.fn().mockResolvedValue(scheduleResult),
        cancel: jest.fn().mockResolvedValue(undefined),
        rebuild: jest.fn().mockResolvedValue(undefined),
    }
}
