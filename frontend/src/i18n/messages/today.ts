import { defineMessages } from '../define-messages';

export const today = defineMessages({}, {});
