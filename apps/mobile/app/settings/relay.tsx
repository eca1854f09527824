export { RelayScreen as default } from '../../src/features/settings/RelayScreen';
