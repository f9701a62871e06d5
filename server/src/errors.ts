/** A refusal that reaches the caller as `{error: {code, message, field}}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Keeps the fault behind the refusal, for the log. */
  causedBy(cause: unknown): this {
    this.cause = cause;
    return this;
  }
}

export const invalid = (field: string, message: string): ApiError =>
  new ApiError(400, 'invalid_input', message, field);

export const unauthorized = (message = 'Sign in to do this.'): ApiError =>
  new ApiError(401, 'unauthorized', message);

export const premiumRequired = (message = 'This needs Saturhaul Premium.'): ApiError =>
  new ApiError(402, 'premium_required', message);

export const forbidden = (message: string): ApiError => new ApiError(403, 'forbidden', message);

export const notFound = (message: string): ApiError => new ApiError(404, 'not_found', message);

export const rateLimited = (message: string): ApiError =>
  new ApiError(429, 'rate_limited', message);
