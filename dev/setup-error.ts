/** A fault in the developer's environment. `message` is one line that says what to change. */
export class SetupError extends Error {}
