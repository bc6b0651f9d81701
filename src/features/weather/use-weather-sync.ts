// TODO: implement.
export function useWeatherSync(): void {}
