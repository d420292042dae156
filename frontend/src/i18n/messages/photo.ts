import { defineMessages } from '../define-messages';

export const photo = defineMessages({}, {});
