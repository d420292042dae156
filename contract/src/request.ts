export const REQUEST_KINDS = ['thats_me', 'add_to_pack'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export type RequestState =
  'pending' | 'approved' | 'rejected' | 'resolved_by_staff';
