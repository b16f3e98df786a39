export function useOpenIncomingShare(): void {}
