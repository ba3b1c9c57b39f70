type Cleanup = () => Promise<unknown>;

/** Collects the cleanups of started resources and runs them in reverse order. */
export class CleanupStack {
  private readonly cleanups: Cleanup[] = [];

  add(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  /** A failing cleanup is logged and does not prevent the remaining ones. */
  async run(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup().catch(console.error);
    }
  }
}
