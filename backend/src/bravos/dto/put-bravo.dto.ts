import { InstantField, WebsiteIdField } from '../../common/fields';

export class PutBravoDto {
  @WebsiteIdField() photoId!: string;
  @InstantField() createdAt!: string;
}
