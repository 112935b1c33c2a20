const MOST_CHARACTERS = 2000;

/** An absolute http(s) address, else null. One that starts with "/" is taken from `base`. */
export function webAddress(
  written: string,
  base?: string | null,
): string | null {
  const text = written.trim();
  try {
    const { href } = new URL(
      text,
      text.startsWith('/') && base ? base : undefined,
    );
    return /^https?:\/\//.test(href) && href.length <= MOST_CHARACTERS
      ? href
      : null;
  } catch {
    return null;
  }
}
