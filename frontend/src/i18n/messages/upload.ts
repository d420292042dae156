import { defineMessages } from '../define-messages';

export const upload = defineMessages({}, {});
