/** What the global setup started. Workers receive it through an environment variable. */
export interface TestEnvironment {
  apiUrl: string;
  previewUrl: string;
  platformUrl: string;
  /** The SMTP sink appends one line of JSON per mail. */
  mailFile: string;
}

export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.E2E_ENVIRONMENT!);
}
