export { AskScreen as default } from '../../src/features/ask/AskScreen';
