// TODO: implement.
export function useEntitlementCheck(): void {}
