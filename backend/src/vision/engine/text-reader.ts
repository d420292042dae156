import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODELS_DIR } from '../../paths';
import { CENTRED, type Levels, loadModel, type Model } from './onnx-model';
import { cut, type Frame, type Picture, scaled } from './picture';
import { textFrames } from './text-frames';

const LINE_HEIGHT = 48;

export interface Reading {
  text: string;
  /** The likelihood of the least certain character. */
  confidence: number;
}

const DETECTOR_INPUT: Levels = [
  [123.7, 58.4],
  [116.3, 57.1],
  [103.5, 57.4],
];

const run = async (model: Model, picture: Picture) =>
  Object.values(await model(picture))[0]!;

/** Finds lines of text and reads them, with PP-OCRv4. */
export class TextReader {
  private constructor(
    private readonly detector: Model,
    private readonly recognizer: Model,
    private readonly alphabet: string[],
  ) {}

  static async load(): Promise<TextReader> {
    const characters = await readFile(join(MODELS_DIR, 'alphabet.txt'), 'utf8');
    return new TextReader(
      await loadModel('text-detector', DETECTOR_INPUT),
      await loadModel('text-recognizer', CENTRED),
      ['', ...characters.trimEnd().split('\n'), ' '],
    );
  }

  /** Looks at the picture scaled to that long edge. */
  async find(picture: Picture, longEdge: number): Promise<Frame[]> {
    const input = await scaled(picture, longEdge);
    const { width, height } = input;
    const map = await run(this.detector, input);
    const [across, down] = [picture.width / width, picture.height / height];
    return textFrames(map, width).map((frame) => ({
      x: frame.x * across,
      y: frame.y * down,
      width: frame.width * across,
      height: frame.height * down,
      angle: frame.angle,
    }));
  }

  async read(
    picture: Picture,
    frame: Frame,
    stretch: number,
  ): Promise<Reading> {
    const width =
      Math.ceil((LINE_HEIGHT * stretch * frame.width) / frame.height / 8) * 8;
    const steps = await run(
      this.recognizer,
      cut(picture, frame, Math.max(32, width), LINE_HEIGHT),
    );
    const { alphabet } = this;
    const found: { character: string; likelihood: number }[] = [];
    let previous = 0;
    for (let start = 0; start < steps.length; start += alphabet.length) {
      let best = 0;
      for (let index = 1; index < alphabet.length; index++)
        if (steps[start + index]! > steps[start + best]!) best = index;
      const likelihood = steps[start + best]!;
      // A character spans several steps, and a blank parts two that are the same.
      if (best && best !== previous)
        found.push({ character: alphabet[best]!, likelihood });
      else if (best)
        found.at(-1)!.likelihood = Math.max(
          found.at(-1)!.likelihood,
          likelihood,
        );
      previous = best;
    }
    return {
      text: found
        .map(({ character }) => character)
        .join('')
        .trim(),
      confidence: Math.min(
        1,
        ...found.flatMap(({ character, likelihood }) =>
          character === ' ' ? [] : likelihood,
        ),
      ),
    };
  }
}
