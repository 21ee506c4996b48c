import {Problem} from '@telehealth/rules/problems';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export const isOffline = (error) => error?.code === 'network_unavailable';

// An answer that is not our server's (a proxy, a captive portal) counts as no
// network, so that it never reads as a refusal or signs anyone out.
const toProblem = (error) => {
  const answer = error.response?.data;
  return typeof answer?.code === 'string'
    ? new Problem(answer.code, answer)
    : new Problem('network_unavailable');
};

// Every call resolves to the response body or rejects with a Problem.
export const createApi = ({
  baseUrl = '',
  getToken,
  onSignedOut,
  onServerTime,
}) => {
  const http = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});

  const authHeaders = (token = getToken()) =>
    token ? {Authorization: `Bearer ${token}`} : {};

  const request = async (method, url, options) => {
    const headers = {...authHeaders(), ...options?.headers};
    let response;
    try {
      response = await http.request({method, url, ...options, headers});
    } catch (error) {
      if (axios.isCancel(error)) {
        throw error;
      }
      // A refused download carries its JSON refusal as a blob.
      if (
        options?.responseType === 'blob' &&
        error.response?.headers['x-server-time']
      ) {
        error.response.data = await new Response(error.response.data).json();
      }
      const problem = toProblem(error);
      // The refusal of an earlier token says nothing of the current one.
      const sent = headers.Authorization;
      if (
        problem.code === 'not_signed_in' &&
        sent &&
        sent === authHeaders().Authorization
      ) {
        onSignedOut?.();
      }
      throw problem;
    }
    const serverTime = Number(response.headers['x-server-time']);
    if (!serverTime) {
      throw new Problem('network_unavailable');
    }
    onServerTime?.(serverTime);
    return response.data;
  };

  return {
    authHeaders,
    absoluteUrl: (path) => baseUrl + path,
    get: (url, params, options) => request('get', url, {params, ...options}),
    post: (url, data = {}, options) => request('post', url, {data, ...options}),
    put: (url, data, options) => request('put', url, {data, ...options}),
    patch: (url, data, options) => request('patch', url, {data, ...options}),
    delete: (url, options) => request('delete', url, options),
    download: (url, options) =>
      request('get', url, {
        responseType: 'blob',
        timeout: UPLOAD_TIMEOUT_MS,
        ...options,
      }),
    // `file` is a Blob in a browser and {uri, name, type} on a phone.
    upload: (url, fields, file, options) => {
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        data.append(name, value),
      );
      data.append('file', file);
      return request('post', url, {
        data,
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: UPLOAD_TIMEOUT_MS,
        ...options,
      });
    },
  };
};
