// TODO: implement.
export function useWithdrawnBirdIds(_date: string): ReadonlySet<string> {
  return new Set();
}
