import { contributionErrorStatuses, type ContributionErrorCode } from '@pilas/core/api';
import { HttpError } from '../http/http-error.ts';

export class ContributionError extends HttpError {
  constructor(code: ContributionErrorCode, message: string, options?: ErrorOptions) {
    super(contributionErrorStatuses[code], code, message, options);
  }
}
