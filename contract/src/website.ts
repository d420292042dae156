import type { Locale } from './auth';
import type { RequestState } from './request';

/** The reply to most of the website's writes. */
export interface Receipt {
  /** The website's own id for what it sent. */
  id: string;
}

export interface StartListReceipt extends Receipt {
  runnerCount: number;
}

export interface CourseReceipt extends Receipt {
  lengthKm: number;
}

export interface RequestReceipt extends Receipt {
  /** As it now stands, which a decision made in the app may have changed. */
  state: RequestState;
}

/** By bib. A bib that several people share comes once for each. */
export interface EventRunners {
  runners: { bib: number; email?: string; locale?: Locale }[];
}

export interface Health {
  status: 'ok';
}
