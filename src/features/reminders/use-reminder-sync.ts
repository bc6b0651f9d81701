// TODO: implement.
export function useReminderSync(): void {}
