export const LIMITS = {
  pushItems: 1000,
  /** After inflating. */
  pushBytes: 2 * 1024 * 1024,
  pageRows: 4000,
  /** Students in the answer to one search on the server. */
  searchResults: 200,
  photoBytes: 300 * 1024,
  photoSide: 800,
  nameLength: 80,
  labelLength: 120,
  notesLength: 1000,
  listLength: 50,
  scopes: 1000,
} as const;

/** Work made before an assignment ended is accepted for this long; a phone keeps what it sent for as long. */
export const GRACE_DAYS = 14;

/** A phone holds marks and session logs of today and the 44 days before. */
export const HELD_DAYS = 45;
