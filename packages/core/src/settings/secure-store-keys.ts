/** Every key in the secure store, which cannot enumerate its own. */
export const SECURE_STORE_KEYS = {
  databaseKey: 'database-key',
  relayConnection: 'relay-connection',
  zoomConnection: 'zoom-connection',
  meetConnection: 'meet-connection',
} as const;
