export { auth } from './auth';
export { common } from './common';
export { legal } from './legal';
export { profile } from './profile';
export { recorder } from './recorder';
export { reports } from './reports';
export { rides } from './rides';
export { settings } from './settings';
