export { BriefScreen as default } from '../../../src/features/prep/BriefScreen';
