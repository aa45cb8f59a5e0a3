/** A failed request. `code` is the server's stable code, or "offline" if no response arrived. */
export class ApiError extends Error {
  name = "ApiError";

  constructor({ code, message, status = null, fields = {} }) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}
