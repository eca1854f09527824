/** What a program needs to start, and to find its libraries, settings and temporary directory. */
const SYSTEM_VARIABLE_PATTERNS = [
  /^(?:PATH|HOME|USER|TMPDIR|TMP|TEMP|TZ|LANG|LC_(?:ALL|CTYPE))$/i,
  // Linux and macOS
  /^(?:(?:LD|DYLD|DYLD_FALLBACK)_LIBRARY_PATH|XDG_(?:CACHE|CONFIG|DATA)_(?:HOME|DIRS))$/,
  // Windows, where names are case-insensitive
  /^(?:SYSTEM(?:ROOT|DRIVE)|WINDIR|COMSPEC|PATHEXT|USERPROFILE|(?:LOCAL)?APPDATA|PROGRAMDATA)$/i,
];

/**
 * Returns the environment for a child process: the system's variables, and those whose names match
 * `extraNamePatterns`. Children parse untrusted input, so they never inherit the relay's secrets.
 */
export function createChildEnvironment(
  extraNamePatterns: readonly RegExp[] = [],
): NodeJS.ProcessEnv {
  const namePatterns = [...SYSTEM_VARIABLE_PATTERNS, ...extraNamePatterns];
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) =>
      namePatterns.some((pattern) => pattern.test(name)),
    ),
  );
}
