import type { Schemas } from '@/types/records';

export type FieldErrorCode = 'required' | 'invalid' | 'too_short' | 'too_long' | 'out_of_range' | 'incorrect';
export type FieldErrors = Record<string, FieldErrorCode>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors: FieldErrors = {},
  ) {
    super(message);
  }

  toBody(): Schemas['Error'] {
    return { code: this.code, message: this.message, field_errors: this.fieldErrors };
  }
}

export function createValidationError(fieldErrors: FieldErrors): HttpError {
  const message = `invalid fields: ${Object.keys(fieldErrors).join(', ')}`;
  return new HttpError(422, 'validation_failed', message, fieldErrors);
}

export function requireValid(isValid: boolean, field: string, code: FieldErrorCode): void {
  if (!isValid) throw createValidationError({ [field]: code });
}

export function requireAllowed(isAllowed: boolean, action: string): void {
  if (!isAllowed) throw new HttpError(403, 'forbidden', `the caller may not ${action}`);
}

export function requireFound<Value>(value: Value | undefined, resource: string): Value {
  if (value === undefined) throw new HttpError(404, 'not_found', `${resource} not found`);
  return value;
}
