export { RestoreScreen as default } from '../../src/features/settings/RestoreScreen';
