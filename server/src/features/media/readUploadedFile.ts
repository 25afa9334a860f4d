import { promisify } from 'node:util';

import { MAX_PHOTO_BYTE_COUNT } from '@kelok/core';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError } from '../../http/ApiError';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTE_COUNT, files: 1, fields: 0 } }).single('file'),
);

export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('photo_too_large', `file exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`);
    }
    throw new ApiError('invalid_request', `body must have the one part "file": ${String(error)}`);
  }
  if (!request.file) throw new ApiError('invalid_request', 'body has no multipart field "file"');
  return request.file.buffer;
}
