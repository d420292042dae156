export const VISIBILITIES = ['public', 'unlisted'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const ROLES = ['photographer', 'organizer'] as const;
export type Role = (typeof ROLES)[number];
