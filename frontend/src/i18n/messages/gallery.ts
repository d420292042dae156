import { defineMessages } from '../define-messages';

export const gallery = defineMessages({}, {});
