const pendingResolvers = new Set<() => void>();

/** Resolves at the next `notifyUpgradeScreenClosed`. */
export function waitForUpgradeScreenClose(): Promise<void> {
  return new Promise((resolve) => pendingResolvers.add(resolve));
}

export function notifyUpgradeScreenClosed(): void {
  pendingResolvers.forEach((resolve) => resolve());
  pendingResolvers.clear();
}
