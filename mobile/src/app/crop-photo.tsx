import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { SquareCropper } from '@/components/media/SquareCropper';
import { answerCropRequest, useCropStore } from '@/store/cropStore';

export default function CropPhotoScreen(): ReactNode {
  const [request] = useState(() => useCropStore.getState().request);
  useEffect(() => () => answerCropRequest(null), []);
  if (!request) return <Redirect href="/" />;
  return (
    <SquareCropper
      image={request.image}
      onConfirm={(crop) => {
        answerCropRequest(crop);
        router.back();
      }}
    />
  );
}
