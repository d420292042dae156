import { channelOver, type Push, type PushChannel } from './push-channel';

/** The local channel: it needs no server, and plays one push at each beat of a timer. */
export const createScriptedChannel = (
  script: readonly Push[],
  everyMs: number,
): PushChannel =>
  channelOver((emit) => {
    let played = 0;
    const timer = setInterval(() => {
      if (played < script.length) emit(script[played++]!);
    }, everyMs);
    return () => clearInterval(timer);
  });
