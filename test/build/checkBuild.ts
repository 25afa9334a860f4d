import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';
import { checkReleaseSettings, exportBundles } from './exportBundles';

checkReleaseSettings();
exportBundles();
checkBundles();
checkNativeProjects();
checkAutolinking();
console.log('The bundles and the generated native projects passed their checks.');
