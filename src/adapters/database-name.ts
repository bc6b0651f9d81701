export const DATABASE_NAME = 'flock.db';
