import { IdField, WebsiteIdField } from './fields';

export class IdParams {
  @IdField() id!: string;
}

export class WebsiteIdParams {
  @WebsiteIdField() id!: string;
}
