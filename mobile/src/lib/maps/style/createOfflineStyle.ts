import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { MapColors } from '@/theme/mapColors';

import { createGroundLayers } from './createGroundLayers';
import { createLabelLayers, LABEL_FONTS } from './createLabelLayers';
import { REGION_SOURCE_ID } from './expressions';

interface StyleFiles {
  regionUri: string;
  latinFontUri: string;
  thaiFontUri: string;
}

/** Every URI is a file on the phone, so the style needs no network. */
export function createOfflineStyle(
  { regionUri, latinFontUri, thaiFontUri }: StyleFiles,
  colors: MapColors,
): StyleSpecification {
  return {
    version: 8,
    sources: { [REGION_SOURCE_ID]: { type: 'vector', url: `pmtiles://${regionUri}` } },
    // The ranges leave no gap, because MapLibre asks a glyph server for any character outside them.
    'font-faces': {
      [LABEL_FONTS.latin]: [{ url: latinFontUri, 'unicode-range': ['U+0000-0DFF', 'U+0E80-FFFF'] }],
      [LABEL_FONTS.thai]: [{ url: thaiFontUri, 'unicode-range': ['U+0E00-0E7F'] }],
    },
    layers: [...createGroundLayers(colors), ...createLabelLayers(colors)],
  };
}
