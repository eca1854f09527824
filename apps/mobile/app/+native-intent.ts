export { redirectSystemPath } from '../src/features/import/redirect-system-path';
