import { Global, Module } from '@nestjs/common';
import { BooksService } from './books.service';
import { BuyerCount } from './buyer-count';
import { FeedReader } from './feed-reader';
import { LedgerService } from './ledger.service';

@Global()
@Module({
  providers: [BooksService, BuyerCount, FeedReader, LedgerService],
  exports: [BooksService, BuyerCount, FeedReader, LedgerService],
})
export class LedgerModule {}
