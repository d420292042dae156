import { patternField } from '../../common/fields';

const CursorField = patternField(
  'a nextCursor from an earlier reply',
  /^\d{1,13}~[\w.-]{1,100}$/,
);

export class RequestPageQueryDto {
  @CursorField({ optional: true }) cursor?: string;
}
