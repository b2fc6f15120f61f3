/** No-op on Android and iOS, where `usePreventRemove` receives every back action. */
export function useBrowserBackInterception(_isEnabled: boolean): void {}
