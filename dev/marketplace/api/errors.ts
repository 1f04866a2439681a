import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import { ZodError } from 'zod';

interface FieldError {
  field: string;
  message: string;
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors: FieldError[] = [],
  ) {
    super(message);
  }
}

export function createValidationError(errors: FieldError[]): ApiError {
  return new ApiError(400, 'validation_error', 'Something went wrong.', errors);
}

export function createUnavailableError(): ApiError {
  return new ApiError(503, 'unavailable', 'Please try again in a moment.');
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError(404, 'not_found', 'We could not find that.');
  return value;
}

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ZodError) {
    return createValidationError(error.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
  }
  if (error instanceof MulterError) return createValidationError([{ field: 'photo', message: error.message }]);
  return error instanceof ApiError ? error : undefined;
}

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const apiError = convertToApiError(error);
  if (!apiError) {
    next(error);
    return;
  }
  const { status, code, message, errors } = apiError;
  response.status(status).json({ code, message, errors });
};
