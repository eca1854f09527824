export { EditBriefScreen as default } from '../../../src/features/prep/EditBriefScreen';
