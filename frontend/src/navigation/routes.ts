import type {
  Photo,
  PhotoFilter,
  PhotoLinks,
} from '@event-photo-sales/contract';
import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Today: { orderId?: string } | undefined;
  Events: undefined;
  Sales: { eventId?: string } | undefined;
  Requests: { requestId?: string } | undefined;
  Settings: undefined;
};

/** What a screen already knows of a photo: the viewer shows it at once, and offline. */
export type KnownPhoto = PhotoLinks & Partial<Photo>;

type OfEvent = { eventId: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Event: OfEvent;
  Qr: OfEvent;
  Photos: OfEvent;
  /** The full-screen viewer, opened on `photoId` among `photoIds`. */
  Photo: {
    photoId: string;
    photoIds?: string[];
    known?: KnownPhoto[];
    /** The grid that it was opened from, to go on past the loaded photos. */
    gallery?: OfEvent & { filter: PhotoFilter; search?: number };
  };
  Upload: OfEvent;
  Scouting: OfEvent;
  MyDay: OfEvent;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

/** For code outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
