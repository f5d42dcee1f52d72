/** Suspends deliveries at a test's request. */
export class DeliveryBarrier {
  private onNextDelivery: ((resumeDelivery: () => void) => void) | null = null;

  /** Resolves once the next delivery has reached the barrier, with the function that resumes it. */
  pauseNextDelivery(): Promise<() => void> {
    return new Promise((resolve) => (this.onNextDelivery = resolve));
  }

  async waitIfPaused(): Promise<void> {
    const { onNextDelivery } = this;
    this.onNextDelivery = null;
    if (onNextDelivery) await new Promise<void>(onNextDelivery);
  }
}
