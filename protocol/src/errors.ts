/** Why a request or an event was refused. A refusal may add fields of its own. */
export interface RefusalBody {
  code: string;
  /** Fit to show a person. */
  message: string;
  [detail: string]: unknown;
}

export interface ErrorResponse {
  error: RefusalBody;
}
