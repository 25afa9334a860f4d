import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Reply = [status: number, body?: Buffer | string];

function createErrorReply(status: number, code: string): Reply {
  return [status, `<?xml version="1.0" encoding="UTF-8"?><Error><Code>${code}</Code></Error>`];
}

/** One bucket with S3's object operations and error bodies. It does not check signatures. */
export class FakeS3Server {
  lastAuthorization?: string;
  private readonly objects = new Map<string, Buffer>();
  private readonly server = createServer((request, response) => {
    void this.createReply(request).then(([status, body]) => response.writeHead(status).end(body));
  });

  constructor(private readonly bucketName: string) {}

  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    await once(this.server.close(), 'close');
  }

  private async createReply(request: IncomingMessage): Promise<Reply> {
    const { method, url = '', headers } = request;
    this.lastAuthorization = headers.authorization;
    if (!url.startsWith(`/${this.bucketName}/`)) return createErrorReply(404, 'NoSuchBucket');
    if (method === 'PUT') {
      if (!headers['content-length']) return createErrorReply(411, 'MissingContentLength');
      this.objects.set(url, await buffer(request));
      return [200];
    }
    if (method === 'DELETE') {
      this.objects.delete(url);
      return [204];
    }
    const content = this.objects.get(url);
    return content ? [200, content] : createErrorReply(404, 'NoSuchKey');
  }
}
