export function useItemSync(): void {}
