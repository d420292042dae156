import { fillTemplate, type TileId } from '@event-photo-sales/contract';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '@/services/error-reporter';

export interface TileOrigin {
  template: string | undefined;
  readSaved: (tile: TileId) => Promise<string | null>;
}

interface StillTileProps extends TileId, TileOrigin {
  left: number;
  top: number;
  size: number;
}

/** The saved tile, or else the API's. Give it a key of its own. */
export function StillTile(props: StillTileProps) {
  const { layer, z, x, y, left, top, size, template } = props;
  const tile = { layer, z, x, y };
  const [saved, setSaved] = useState<string | null>();
  const read = useEffectEvent(() =>
    props
      .readSaved(tile)
      .catch((error) => reportError(error, 'Reading a saved tile') ?? null),
  );
  useEffect(() => void read().then(setSaved), []);
  if (saved === undefined) return null;
  return (
    <Image
      source={{ uri: saved ?? fillTemplate(template!, tile) }}
      accessibilityLabel=""
      // Half a point more hides the seams.
      style={{
        position: 'absolute',
        left,
        top,
        width: size + 0.5,
        height: size + 0.5,
      }}
    />
  );
}
