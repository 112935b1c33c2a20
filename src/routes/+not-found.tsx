export { default } from '../app/shell/NotFoundScreen';
