import { defineMessages } from '../define-messages';

export const events = defineMessages({}, {});
