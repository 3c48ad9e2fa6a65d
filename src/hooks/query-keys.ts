/** The prefix of every query that reads the database. Each write invalidates it. */
export const STORED_DATA_KEY = 'storedData'
