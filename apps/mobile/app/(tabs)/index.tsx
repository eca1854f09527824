export { HubScreen as default } from '../../src/features/hub/HubScreen';
