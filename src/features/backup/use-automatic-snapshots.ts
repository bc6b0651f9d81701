// TODO: implement.
export function useAutomaticSnapshots(): void {}
