export interface DatabaseClaim {
  /** Resolves once this copy of the app may open the database. `onWaiting` is called if another has it. */
  claim(onWaiting: () => void): Promise<void>;
  /** Asks that other copy to let go. */
  takeOver: () => void;
}

/** A phone runs one copy of the app. */
export const databaseClaim: DatabaseClaim = {
  claim: () => Promise.resolve(),
  takeOver: () => undefined,
};
