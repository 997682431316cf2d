import { initialSchema } from './001-initial-schema';
import { captureAndReportFields } from './002-capture-and-report-fields';

/**
 * The migration at index N takes `user_version` from N to N + 1. It is a SQL script, or an async
 * function of the transaction. Never edit one that has landed.
 */
export const MIGRATIONS = [initialSchema, captureAndReportFields];
