export function useShopChecks(): void {}
