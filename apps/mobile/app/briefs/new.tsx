export { NewBriefScreen as default } from '../../src/features/prep/NewBriefScreen';
