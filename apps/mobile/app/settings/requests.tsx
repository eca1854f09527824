export { RequestLogScreen as default } from '../../src/features/settings/RequestLogScreen';
