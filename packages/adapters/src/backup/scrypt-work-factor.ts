/** scrypt then needs 64 MB. age's default of 18 needs 256 MB, and four times as long. */
export const SCRYPT_WORK_FACTOR = 16;
