export { RecorderScreen as default } from '../src/features/recorder/RecorderScreen';
