import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

checkBundles();
checkNativeProjects();
console.log('The bundles and the generated native projects passed their checks.');
