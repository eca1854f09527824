interface RedactedError {
  type: string;
  stack: string[];
}

/** Drops an error's message and properties, which a library may have built from user content. */
export function redactError(error: Error): RedactedError {
  const stack = error.stack?.replace(error.message, '') ?? '';
  return { type: error.name, stack: stack.split('\n').filter((line) => /^\s+at /.test(line)) };
}
