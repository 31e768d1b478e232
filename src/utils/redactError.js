const isIdentifier = (value) => typeof value === 'string' && /^[a-z]\w*$/i.test(value);

/**
 * Returns an Error with only the name, `code` and stack frames of `thrownValue`.
 * The message is dropped whole, because it can quote e-mail addresses, file paths or users' text.
 */
export default function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) return new Error(`A value of type ${typeof thrownValue} was thrown`);

  const { name, code, message, stack = '' } = thrownValue;
  const redactedError = new Error([name, code].filter(isIdentifier).join(' '));
  // A stack starts with the message, whose own lines can look like frames.
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join('\n');
  return redactedError;
}
