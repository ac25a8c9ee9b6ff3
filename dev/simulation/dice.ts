import { createHash } from 'node:crypto';

/** Chance that repeats for a seed. Each name forks its own run of throws, so one phone's luck is not another's. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  fork(name: string | number): Dice {
    return new Dice(`${this.seed}/${name}`);
  }

  private next(): number {
    return createHash('sha256').update(`${this.seed}#${this.throws++}`).digest().readUInt32BE() / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** A whole number, with both ends included. */
  between(min: number, max: number): number {
    return min + Math.floor(this.next() * (max - min + 1));
  }

  pick<const Choice>(choices: readonly [Choice, ...Choice[]]): Choice {
    return choices[this.between(0, choices.length - 1)] ?? choices[0];
  }
}
