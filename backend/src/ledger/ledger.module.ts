import { Global, Module } from '@nestjs/common';
import { BooksService } from './books.service';
import { FeedReader } from './feed-reader';
import { LedgerService } from './ledger.service';

@Global()
@Module({
  providers: [BooksService, FeedReader, LedgerService],
  exports: [BooksService, FeedReader, LedgerService],
})
export class LedgerModule {}
