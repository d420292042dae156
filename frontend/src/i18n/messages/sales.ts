import { defineMessages } from '../define-messages';

export const sales = defineMessages({}, {});
