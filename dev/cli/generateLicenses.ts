import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { collectLicenses } from '../licenses/collectLicenses';

const licenses = collectLicenses(resolve('mobile'));
writeFileSync('mobile/assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
