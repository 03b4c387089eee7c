/** The outcome of parsing or validating input. `errorCode` selects the message that the UI displays. */
export type Result<Value, Code extends string> =
  { isValid: true; value: Value } | { isValid: false; errorCode: Code };
