import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorResponse,
} from '@kelok/core';
import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { DeviceServices } from '@/device/DeviceServices';
import { parseCompleteJson } from '@/storage/JsonFile';

import { RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiCredentials {
  getToken(): Promise<string | null>;
  /** Receives the `token` that the refused request carried, which may no longer be the current one. */
  handleRefusal?(error: RequestError, token: string | null): void;
}

/** `data` replaces the JSON body, for a multipart upload. */
type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'data' | 'onUploadProgress'>;

function createResponseError({
  status,
  data,
}: AxiosResponse<Partial<ErrorResponse> | null>): RequestError {
  if (data?.code) return new RequestError(data.code, data.message ?? '', status, data.details);
  // A proxy or a carrier's captive portal answered in place of the server.
  if (status === 413)
    return new RequestError('payload_too_large', 'a proxy refused the body', status);
  return new RequestError('unreachable', `the reply with status ${status} is not from the API`);
}

export class ApiClient {
  private readonly axios: AxiosInstance;

  constructor(
    http: DeviceServices['http'],
    private readonly credentials?: ApiCredentials,
  ) {
    this.axios = create({ ...http, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  }

  /** Rejects only with a `RequestError`. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: RequestOptions = {},
  ): Promise<EndpointResponse<E>> {
    const { response, token } = await this.sendRequest(endpoint, input, options);
    const isSuccess = endpoint.response
      ? response.status === 200 && typeof response.data === 'object'
      : response.status === 204;
    if (isSuccess) return response.data as EndpointResponse<E>;
    throw this.reportRefusal(response, token);
  }

  /** Returns exactly the bytes of `range` from a file. Rejects only with a `RequestError`. */
  async fetchRange<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    range: { offset: number; byteCount: number },
    options: RequestOptions,
  ): Promise<Uint8Array> {
    const { response, token } = await this.sendRequest(endpoint, input, {
      ...options,
      responseType: 'arraybuffer',
      headers: { Range: `bytes=${range.offset}-${range.offset + range.byteCount - 1}` },
    });
    const bytes = new Uint8Array(response.data as ArrayBuffer);
    if (response.status === 206 && bytes.length === range.byteCount) return bytes;
    response.data = parseCompleteJson(new TextDecoder().decode(bytes));
    throw this.reportRefusal(response, token);
  }

  private async sendRequest<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: AxiosRequestConfig,
  ): Promise<{ response: AxiosResponse; token: string | null }> {
    const { params, query, body } = input as Record<string, Record<string, unknown> | undefined>;
    try {
      const token = (await this.credentials?.getToken()) ?? null;
      const response = await this.axios.request({
        method: endpoint.method,
        url: buildEndpointPath(endpoint, params),
        params: query,
        data: body,
        ...options,
        headers: { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      });
      return { response, token };
    } catch (error) {
      throw new RequestError('unreachable', `${endpoint.path} got no reply: ${String(error)}`);
    }
  }

  private reportRefusal(response: AxiosResponse, token: string | null): RequestError {
    const error = createResponseError(response);
    this.credentials?.handleRefusal?.(error, token);
    return error;
  }
}
