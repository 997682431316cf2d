import { initialSchema } from './001-initial-schema';

/** The SQL script at index N takes `user_version` from N to N + 1. Never edit a released script. */
export const MIGRATIONS = [initialSchema];
