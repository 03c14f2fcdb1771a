import axios from 'axios';

export const TIMEOUT_MS = 10_000;
/** Android reports a timeout as any other network error, so only the time taken tells them apart. */
const AS_GOOD_AS_TIMED_OUT_MS = 0.9 * TIMEOUT_MS;

/** A failed call. Its `code` is the server's own, or `offline` when no usable answer came. */
export class ApiError extends Error {
  constructor({ code, message }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export const offlineError = () =>
  new ApiError({ code: 'offline', message: 'The server can’t be reached.' });

const TOO_MANY_REQUESTS = 429;

/** Whether an error's HTTP status says that no retry can cure it. */
export const isFinalRefusal = (status) => status < 500 && status !== TOO_MANY_REQUESTS;

/** The client of the Tarnway server. Every call tells `connection` how it went. */
export function createApi({ baseUrl, connection }) {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  async function call(request) {
    const startedAtMs = performance.now();
    try {
      const { data } = await http.request({
        ...request,
        // A Wi-Fi sign-in page answers 200 with HTML: that must fail, not pass as data.
        responseType: 'text',
        transformResponse: (text) => (text ? JSON.parse(text) : null),
      });
      connection.setState({ serverAnswers: true, hasTimedOut: false });
      return data;
    } catch (error) {
      if (axios.isCancel(error)) throw error;
      const refusal = error.response?.status < 500 && error.response.data?.error;
      connection.setState({
        serverAnswers: Boolean(refusal),
        hasTimedOut: !refusal && performance.now() - startedAtMs > AS_GOOD_AS_TIMED_OUT_MS,
      });
      throw refusal ? new ApiError(refusal) : offlineError();
    }
  }

  return {
    get: (url, { params, signal } = {}) => call({ url, params, signal }),
    post: (url, data, { signal } = {}) => call({ method: 'post', url, data, signal }),
    delete: (url, headers) => call({ method: 'delete', url, headers }),
    /** One file of many: that it fails says too little to tell `connection`. */
    async getBytes(url) {
      const { data } = await http.get(url, { responseType: 'arraybuffer' });
      return new Uint8Array(data);
    },
    urlOf: (url) => http.getUri({ url }),
  };
}
