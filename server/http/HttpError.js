/** Throw it from a handler to answer `{error: {code, message}}` with that status. */
export class HttpError extends Error {
  name = 'HttpError';

  /**
   * @param {number} status
   * @param {string} code A fixed word for programs, in camelCase.
   * @param {string} message A sentence for people.
   */
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
