import type { Response } from 'express';

/** Sends the file at the absolute, trusted `path`, or the byte range that the request asks for. */
export function sendFile(response: Response, path: string, contentType: string): Promise<void> {
  // no-transform turns off compression, which would change what a byte range refers to.
  const headers = { 'Content-Type': contentType, 'Cache-Control': 'no-store, no-transform' };
  return new Promise((resolve, reject) => {
    response.sendFile(path, { headers, dotfiles: 'allow' }, (error?: Error) => {
      // A phone that loses its signal during the transfer is not a server error.
      if (!error || response.destroyed) return resolve();
      if (!response.headersSent) response.removeHeader('Content-Type');
      reject(error);
    });
  });
}
