import { initialSchema } from './001-initial-schema';
import { captureAndReportFields } from './002-capture-and-report-fields';

/** The SQL script at index N takes `user_version` from N to N + 1. Never edit a released script. */
export const MIGRATIONS = [initialSchema, captureAndReportFields];
