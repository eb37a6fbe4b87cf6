/** Hints about the network. Only the outcome of a request proves that the server is reachable. */
export interface Connectivity {
  /**
   * Calls `listener` with false when the network is lost, and with true when it returns or
   * changes or the app comes to the foreground. Returns a function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type CreateConnectivity = (serverUrl: string) => Connectivity;
