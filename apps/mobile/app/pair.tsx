export { PairScreen as default } from '../src/features/settings/PairScreen';
