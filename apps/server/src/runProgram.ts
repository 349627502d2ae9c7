/** Runs an entry point. A failure ends it with its message for the operator, not a stack trace. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

/** For `.catch`: rethrows a failure with the name of the setting that the operator should check. */
export function blameSetting(name: string) {
  return (cause: NodeJS.ErrnoException): never => {
    throw new Error(`${name} cannot be used: ${cause.message || cause.code}`, { cause });
  };
}
