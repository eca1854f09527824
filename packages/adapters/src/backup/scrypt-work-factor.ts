/**
 * scrypt then needs 32 MB, and blocks Hermes for seconds. age's default of 18 needs eight times
 * that. `MIN_PASSPHRASE_LENGTH` is high because each guess is cheaper for an attacker too.
 */
export const SCRYPT_WORK_FACTOR = 15;
