import { defineMessages } from '../define-messages';

export const scouting = defineMessages({}, {});
