/** A fault that an editor can mend. Its message names the file and the cause. */
export class ContentError extends Error {
  constructor(file: string, cause: string) {
    super(`${file}: ${cause}`);
  }
}

/** Runs a command, and ends it with the message alone if the content is at fault. */
export async function reportingContentErrors(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
