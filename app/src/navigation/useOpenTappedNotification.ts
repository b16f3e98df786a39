export function useOpenTappedNotification(): void {}
