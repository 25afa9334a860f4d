import { mapRegionEndpoints } from '@kelok/core';

import { ApiError } from '../../http/ApiError';
import { defineRoute } from '../../http/defineRoute';
import { sendFile } from '../../http/sendFile';
import { listRegionFiles } from './listRegionFiles';

export const mapRegionRoutes = [
  defineRoute(mapRegionEndpoints.list, 'signedIn', async (context) => ({
    items: (await listRegionFiles(context)).map(({ region }) => region),
  })),
  defineRoute(mapRegionEndpoints.download, 'signedIn', async (context, { params, response }) => {
    const { id, checksum } = params;
    const regionFile = (await listRegionFiles(context)).find(
      ({ region }) => region.id === id && region.checksum === checksum,
    );
    if (!regionFile) throw new ApiError('not_found', `region ${id} has no version ${checksum}`);
    await sendFile(response, regionFile.path, mapRegionEndpoints.download.rawResponse.contentType);
  }),
];
