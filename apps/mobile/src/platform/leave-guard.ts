/** Covers the ways out of a form that only a browser has. `onBack` stands in for its Back button. */
export const useBrowserLeaveGuard: (isActive: boolean, onBack: () => void) => void = () => undefined;
