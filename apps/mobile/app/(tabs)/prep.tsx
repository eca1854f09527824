export { PrepScreen as default } from '../../src/features/prep/PrepScreen';
