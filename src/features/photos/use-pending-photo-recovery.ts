// TODO: implement.
export function usePendingPhotoRecovery(): void {}
