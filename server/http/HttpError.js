/** Throw it from a handler to answer `{error: {code, message}}` with that status. */
export class HttpError extends Error {
  name = 'HttpError';

  /**
   * @param {number} status
   * @param {string} code A fixed word for programs, in camelCase.
   * @param {string} message A sentence for people.
   * @param {{retryAfterS?: number}} [options]
   */
  constructor(status, code, message, { retryAfterS } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterS = retryAfterS;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message } };
  }
}
