import type { Box, PhotoAnalysis } from '@event-photo-sales/contract';

export interface BibRead {
  digits: string;
  confidence: number;
}

export interface FaceRead {
  box: Box;
  /** Packed, in base64. */
  descriptor: string;
}

/** What the model process makes of a JPEG file, by task. */
export interface TaskResults {
  bibs: BibRead[];
  faces: FaceRead[];
  analysis: PhotoAnalysis;
}

export interface TaskRequest {
  task: keyof TaskResults;
  path: string;
}

export type TaskReply =
  { result: unknown } | { error: string; undecodable: boolean };
