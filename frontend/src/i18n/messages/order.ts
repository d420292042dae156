import { defineMessages } from '../define-messages';

export const order = defineMessages({}, {});
