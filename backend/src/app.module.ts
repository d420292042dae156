import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AuthModule } from './auth/auth.module';
import { BravosModule } from './bravos/bravos.module';
import { DemoModule } from './demo/demo.module';
import { DomainEventsModule } from './domain-events/domain-events.module';
import { EventsModule } from './events/events.module';
import { GalleryModule } from './gallery/gallery.module';
import { HealthModule } from './health/health.module';
import { InstallationModule } from './installation/installation.module';
import { JobsModule } from './jobs/jobs.module';
import { LedgerModule } from './ledger/ledger.module';
import { LiveModule } from './live/live.module';
import { MapsModule } from './maps/maps.module';
import { OrdersModule } from './orders/orders.module';
import { PhotosModule } from './photos/photos.module';
import { RequestsModule } from './requests/requests.module';
import { SalesModule } from './sales/sales.module';
import { ScoutingModule } from './scouting/scouting.module';
import { TodayModule } from './today/today.module';
import { UsersModule } from './users/users.module';
import { VisionModule } from './vision/vision.module';
import { WebhooksModule } from './webhooks/webhooks.module';

@Module({
  imports: [
    AccessModule,
    AuthModule,
    BravosModule,
    DemoModule,
    DomainEventsModule,
    EventsModule,
    GalleryModule,
    HealthModule,
    InstallationModule,
    JobsModule,
    LedgerModule,
    LiveModule,
    MapsModule,
    OrdersModule,
    PhotosModule,
    RequestsModule,
    SalesModule,
    ScoutingModule,
    TodayModule,
    UsersModule,
    VisionModule,
    WebhooksModule,
  ],
})
export class AppModule {}
