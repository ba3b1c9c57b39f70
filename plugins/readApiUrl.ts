type Environment = Partial<Record<string, string>>;

/** Expo sets NODE_ENV to production whenever it bundles for a release, also inside Gradle or Xcode. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE }: Environment): boolean {
  return NODE_ENV === 'production' || EAS_BUILD_PROFILE !== undefined;
}

/** Returns API_URL without a trailing slash. Only a development build may use plain HTTP. */
export function readApiUrl(environment: Environment): string | undefined {
  const text = environment.API_URL?.trim();
  // Some commands read the config once before they set NODE_ENV and load .env.
  if (!text && environment.NODE_ENV === undefined) return undefined;
  if (!text) throw new Error('API_URL is not set. Copy .env.example to .env and fill it in.');

  const protocols = isReleaseBuild(environment) ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !protocols.includes(url.protocol)) {
    const prefixes = protocols.map((protocol) => `${protocol}//`).join(' or ');
    throw new Error(`API_URL must start with ${prefixes} in this build; it is "${text}".`);
  }
  return url.href.replace(/\/+$/, '');
}
