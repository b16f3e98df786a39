import {ConnectionError} from 'sequelize';
import {ZodError} from 'zod';

import type {RefusalBody} from '@earshot/protocol';

/** A "no" that is meant for the caller. Anything else that is thrown is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return {...this.details, code: this.code, message: this.message};
  }
}

/** The one answer for an id that is unknown and for one that is someone else's. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found`);
}

export function slowDown(message = 'Too much at once. Try again in a moment.'): Refusal {
  return new Refusal(429, 'slow_down', message);
}

/** What the caller is told about an error. A fault's own text never reaches them. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return new Refusal(400, 'invalid', issue?.message ?? 'The request is not valid', {
      field: issue?.path.join('.'),
    });
  }
  if (error instanceof ConnectionError) {
    return new Refusal(503, 'unavailable', 'The server is busy. Try again in a moment.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}
