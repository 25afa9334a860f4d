import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { Photo } from '@/lib/media/photo';

import { PhotosField, type PhotosFieldProps } from './PhotosField';

interface FormPhotosFieldProps<Values extends FieldValues, Output> extends Omit<
  PhotosFieldProps,
  'photos' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Photo[]>;
}

export function FormPhotosField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormPhotosFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <PhotosField {...fieldProps} photos={value} onChange={onChange} />;
}
