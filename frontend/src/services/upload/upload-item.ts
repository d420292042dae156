import type {
  ErrorCode,
  PhotoAnalysis,
  PhotoLinks,
  PixelSize,
  UploadSettings,
} from '@event-photo-sales/contract';

export interface Switches {
  crop: boolean;
  straighten: boolean;
  skipBlurry: boolean;
}

export const ALL_OFF: Switches = {
  crop: false,
  straighten: false,
  skipBlurry: false,
};

/** The JPEG that will be sent, and a small copy of that very file. */
export interface Prepared extends PixelSize {
  recipe: string;
  file: string;
  thumbnail: string;
  cropped: boolean;
  straightened: boolean;
}

/** `unreadable` and `device` are the device's own. */
export type UploadFailure = ErrorCode | 'unreadable' | 'device' | 'analysis';

export interface UploadItem {
  id: string;
  eventId: string;
  name: string;
  position: number;
  state: 'picked' | 'queued' | 'uploading' | 'done' | 'duplicate' | 'failed';
  /** Of the picked original, whatever is done to it afterwards. */
  sha256?: string;
  /** The same whatever the original's metadata. Null where it is no JPEG, and unset until it is hashed. */
  imageKey?: string | null;
  /** The API was asked whether it has these keys. */
  checked?: boolean;
  analysis?: PhotoAnalysis;
  prepared?: Prepared;
  /** The switches as they were when Send was pressed. */
  edits?: Switches;
  /** Blurry, and wanted all the same. */
  putBack?: boolean;
  /** A transfer was begun, so the photo may be online though no reply came. */
  tried?: boolean;
  /** When that transfer was last known to be under way. */
  cutAt?: number;
  /** The API has said since that it lacks the photo. */
  absent?: boolean;
  /** Removed while it may have arrived: it stays listed until that is known. */
  unwanted?: boolean;
  serverErrors?: number;
  failure?: UploadFailure;
  photo?: PhotoLinks;
}

/** One pick, while its photos are being brought in. */
export interface Intake {
  id: string;
  eventId: string;
  /** Photos still to bring in. Unknown until the picker answers. */
  left?: number;
  /** The id that the next of them takes. */
  nextId: string;
  /** Set once Send is pressed: the rest are then queued as they come. */
  edits?: Switches;
  /** The app or the session ended first, so those left must be picked again. */
  cut?: boolean;
}

export const photosLeftIn = (intakes: Intake[]): number =>
  intakes.reduce((count, { left = 0 }) => count + left, 0);

/** What decides how photos are prepared. */
export interface Choices {
  settings: UploadSettings;
  /** By event. */
  switches: Record<string, Switches>;
}

export const originalOf = ({ id }: Pick<UploadItem, 'id'>) => `${id}.original`;

/** Photos queued by 0.1.0 have a hash and no image key, and are hashed again. */
export const isHashed = ({ imageKey }: UploadItem) => imageKey !== undefined;

export const isFinished = ({ state }: UploadItem) =>
  state === 'done' || state === 'duplicate';
export const isWaiting = ({ state }: UploadItem) =>
  state === 'picked' || state === 'queued';
export const isOnItsWay = ({ state }: UploadItem) =>
  state === 'queued' || state === 'uploading';

/** It is not being sent, yet it may be online. */
export const isInDoubt = ({ state, tried }: UploadItem) =>
  Boolean(tried) && (state === 'picked' || state === 'failed');

export const switchesOf = (item: UploadItem, { switches }: Choices): Switches =>
  item.edits ?? switches[item.eventId] ?? ALL_OFF;

export const needsAnalysis = (item: UploadItem, choices: Choices): boolean =>
  !item.analysis && Object.values(switchesOf(item, choices)).includes(true);

export const isSetAside = (item: UploadItem, choices: Choices): boolean =>
  !item.putBack &&
  Boolean(item.analysis?.blurry) &&
  switchesOf(item, choices).skipBlurry;

/** The same for two preparations that give the same JPEG. */
export function recipeOf(item: UploadItem, choices: Choices): string {
  const { crop, straighten } = switchesOf(item, choices);
  return [
    choices.settings.longEdge,
    choices.settings.quality,
    crop && Boolean(item.analysis?.runners),
    straighten && Boolean(item.analysis?.tilt),
  ].join();
}

/** Its prepared JPEG is the one asked for. Nothing else is ever sent. */
export const isReady = (item: UploadItem, choices: Choices): boolean =>
  !needsAnalysis(item, choices) &&
  item.prepared?.recipe === recipeOf(item, choices);

export const isSendable = (item: UploadItem, choices: Choices): boolean =>
  item.state === 'picked' && !item.unwanted && !isSetAside(item, choices);

/** Back among the previews, where the switches apply to it again. */
export const TAKEN_BACK = {
  state: 'picked',
  edits: undefined,
  failure: undefined,
  serverErrors: 0,
} as const satisfies Partial<UploadItem>;
