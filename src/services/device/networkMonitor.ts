export interface NetworkMonitor {
  /** Reports whether the API is reachable, until the returned function is called. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the API now instead of at the next interval. */
  refresh(): void;
}
