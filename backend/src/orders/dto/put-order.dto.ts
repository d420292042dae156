import {
  MAX_BIB,
  ORDER_SOURCES,
  ORDER_TYPES,
  type OrderSource,
  type OrderType,
} from '@event-photo-sales/contract';
import {
  ChoiceField,
  InstantField,
  IntegerField,
  MoneyField,
  TextField,
  WebsiteIdField,
} from '../../common/fields';
import { StatedCurrencyDto } from '../../ledger/stated-currency.dto';

export class PutOrderDto extends StatedCurrencyDto {
  @WebsiteIdField() eventId!: string;
  @InstantField() createdAt!: string;
  @ChoiceField(ORDER_TYPES) type!: OrderType;
  @MoneyField() gross!: string;
  @MoneyField() commission!: string;
  @MoneyField() fees!: string;
  @TextField(64) paymentMethod!: string;
  @ChoiceField(ORDER_SOURCES) source!: OrderSource;
  @WebsiteIdField({ list: 5_000 }) photoIds!: string[];
  @WebsiteIdField({ list: 500, optional: true }) requestIds?: string[];
  @IntegerField(0, MAX_BIB, { optional: true }) bib?: number;
  @TextField(200, { optional: true }) buyerId?: string;
}

export class PutRefundDto extends StatedCurrencyDto {
  @WebsiteIdField() orderId!: string;
  @InstantField() createdAt!: string;
  @MoneyField() net!: string;
}
