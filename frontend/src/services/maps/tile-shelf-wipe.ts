import { onAccountWipe } from '@/services/account-storage';
import { tileShelf } from './tile-shelf';

// Apart from the map's other code, which a browser loads only when a map is opened.
onAccountWipe(() => tileShelf.remove());
