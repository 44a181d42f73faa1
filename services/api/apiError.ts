import type { Schemas } from '@/types/records';

/** A failed API call. `status` is null and `code` is `network` when no reply of our server arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Schemas['Error']['field_errors'];

  constructor(message: string, status: number | null = null, body: Partial<Schemas['Error']> = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code ?? (status === null ? 'network' : 'unknown');
    this.fieldErrors = body.field_errors ?? {};
  }

  /** True when the same request would be refused again. */
  get isRefusal(): boolean {
    return (
      this.status !== null &&
      this.status >= 400 &&
      this.status < 500 &&
      ![401, 408, 429].includes(this.status)
    );
  }
}
