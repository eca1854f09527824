export { default } from '@saidso/mobile/postcss.config.mjs';
