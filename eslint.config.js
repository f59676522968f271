export { default } from '@companion/config/eslint';
