import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { BooksService } from './books.service';
import { BuyerCount } from './buyer-count';
import { FeedReader } from './feed-reader';
import { LedgerBuyerCountEntity } from './ledger-buyer-count.entity';
import { LedgerBuyerEntity } from './ledger-buyer.entity';
import { LedgerEntryEntity } from './ledger-entry.entity';
import { LedgerQuarterEntity } from './ledger-quarter.entity';
import { LedgerTotalEntity } from './ledger-total.entity';
import { LedgerService } from './ledger.service';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      LedgerBuyerCountEntity,
      LedgerBuyerEntity,
      LedgerEntryEntity,
      LedgerQuarterEntity,
      LedgerTotalEntity,
    ]),
    AccessModule,
  ],
  providers: [BooksService, BuyerCount, FeedReader, LedgerService],
  exports: [BooksService, BuyerCount, FeedReader, LedgerService],
})
export class LedgerModule {}
