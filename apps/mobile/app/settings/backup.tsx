export { BackupScreen as default } from '../../src/features/settings/BackupScreen';
