import { defineMessages } from '../define-messages';

export const maps = defineMessages({}, {});
