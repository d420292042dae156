import { defineMessages } from '../define-messages';

export const requests = defineMessages({}, {});
