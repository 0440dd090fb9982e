export function useFeedSync(): void {}
