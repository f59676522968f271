export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 47821;

export const CODE_LENGTH = 6;
export const PAIRING_TRIES = 3;
export const PAIRING_LOCK_MS = 60_000;
export const PAIRING_OPEN_MS = 10 * 60_000;

/** Noise's own limit for one message. */
export const MAX_FRAME_BYTES = 65_535;
export const MAX_GREETING_LENGTH = 1024;
export const MAX_NAME_LENGTH = 64;
/** Beside file requests, a connection may send this many frames at once, and this many a second. */
export const FRAME_BURST = 400;
export const FRAMES_PER_SECOND = 200;

/** Longer than the 5 s for which Chromium may hold back a socket after many failed ones. */
export const HANDSHAKE_MS = 6000;
/** Time for the player to read and answer iOS's Local Network question. */
export const LOCAL_NETWORK_QUESTION_MS = 20_000;
export const HEARTBEAT_MS = 100;
/** The bridge lets go of a hold after this much silence: a stall of up to 700 ms, and a heartbeat. */
export const HOLD_SILENCE_MS = 800;
/** The app gives a connection up after this many heartbeats without an answer. */
export const MAX_MISSED_HEARTBEATS = 20;
/** A press that took longer than this to arrive is dropped. */
export const LATE_PRESS_MS = 400;
/** No key goes down later than this after the touch, even when it had to wait for another tap. */
export const PRESS_DEADLINE_MS = 750;
export const ACKNOWLEDGE_MS = 1000;
export const MAX_HOLD_MS = 120_000;

/** As much as the app's own Restore and text reader take. */
export const MAX_FILE_BYTES = 50_000_000;
export const MAX_FILES_LISTED = 100;
/** Small enough that encrypting or sending one holds a press up by only a few milliseconds. */
export const CHUNK_BYTES = 16_384;
/** The most file requests that a connection may have unanswered. */
export const CHUNKS_IN_FLIGHT = 4;
/** Allows for a hard disk that has to spin up. */
export const FILE_REPLY_MS = 30_000;
