/** Stops the start. Its message is one line that tells the operator what to do. */
export class StartupError extends Error {}
