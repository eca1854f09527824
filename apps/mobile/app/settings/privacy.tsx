export { PrivacyScreen as default } from '../../src/features/settings/PrivacyScreen';
