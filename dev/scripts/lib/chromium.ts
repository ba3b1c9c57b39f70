import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the executable that CHROMIUM_PATH names or, when that is unset, the one on PATH. */
export function findChromium(): string | undefined {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return candidates.flatMap((candidate) => which.sync(candidate, { nothrow: true }) ?? [])[0];
}
