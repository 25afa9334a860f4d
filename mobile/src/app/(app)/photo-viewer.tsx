import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { PhotoViewer } from '@/components/media/PhotoViewer';
import { usePhotoViewerStore } from '@/store/photoViewerStore';

export default function PhotoViewerScreen(): ReactNode {
  const [request] = useState(() => usePhotoViewerStore.getState().request);
  useEffect(() => () => usePhotoViewerStore.setState({ request: null }), []);
  return request ? <PhotoViewer {...request} /> : <Redirect href="/" />;
}
