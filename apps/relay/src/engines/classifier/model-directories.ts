import { join } from 'node:path';

// `npm run train` writes their files.
export const CLASSIFIER_DIRECTORY: string = join(import.meta.dirname, 'weights', 'classifier');
export const GRADER_DIRECTORY: string = join(import.meta.dirname, 'weights', 'grader');
