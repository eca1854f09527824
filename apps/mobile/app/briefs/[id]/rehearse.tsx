export { RehearsalScreen as default } from '../../../src/features/rehearsal/RehearsalScreen';
