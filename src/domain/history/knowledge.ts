/** What History can tell the checks about a new code. */
export interface Knowledge {
  /** Registrable domains of the links that the user has opened. */
  openedSites: string[];
  /** Payments that were scanned before. */
  payees: { payee: string; account: string }[];
}

export const NO_KNOWLEDGE: Knowledge = { openedSites: [], payees: [] };
