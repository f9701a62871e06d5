export { buildWeb as default } from '../../../dev/webBuild';
