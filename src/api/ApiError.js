import i18n from '../locales';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The only error that an API call rejects with. `message` is translated, for the driver. */
export class ApiError extends Error {
  name = 'ApiError';

  /**
   * @param {object} fields
   * @param {string} fields.code The server's, or `network_error`, `timeout` or `server_error`.
   * @param {string} [fields.message] Defaults to the app's text for `code`.
   * @param {number | null} [fields.status] Null when no response arrived.
   * @param {unknown} [fields.detail] Technical; never shown.
   * @param {number | null} [fields.retryAfterSeconds]
   */
  constructor({ code, message, status = null, detail = null, retryAfterSeconds = null }) {
    super(message ?? i18n.t(`common.errors.${code}`));
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** Whether the server rejected the request itself, so that repeating it cannot succeed. */
  get isRefusal() {
    return (
      this.code !== 'server_error' &&
      this.status >= 400 &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}
