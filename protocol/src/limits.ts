export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_REQUEST_BYTES = 1024 * 1024;
export const MAX_SOCKET_FRAME_BYTES = 256 * 1024;
export const MAX_NAME_CHARACTERS = 100;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_WAIT_MS = MINUTE_MS;
export const MAX_WRONG_CODES = 5;
export const CODE_LOCK_MS = 15 * MINUTE_MS;

export const MAX_TEXT_CHARACTERS = 4000;
export const MAX_GROUP_MEMBERS = 500;
export const DELETE_WINDOW_MS = HOUR_MS;

export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_RECORDING_MS = 5 * MINUTE_MS;
export const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const MAX_TRANSMISSION_MS = MINUTE_MS;
